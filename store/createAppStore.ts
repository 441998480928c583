import { combineSlices, configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import type { AppDependencies } from '@/services/AppDependencies';

import { api } from './api';
import { createDraftMiddleware } from './createDraftMiddleware';
import { orderDraftSlice } from './orderDraftSlice';

const rootReducer = combineSlices(api, orderDraftSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState> & { dispatch: ThunkDispatch<RootState, AppDependencies, UnknownAction> };

export function createAppStore(dependencies: AppDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks traverse the whole state at each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createDraftMiddleware(dependencies)),
  });
}
