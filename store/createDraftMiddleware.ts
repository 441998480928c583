import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { listOrderFileUris } from '@/domain/order';
import type { AppDependencies } from '@/services/AppDependencies';
import { deleteUnsavedFiles } from '@/services/drafts/discardDraft';

import { type DraftRootState, selectUnsavedDraft } from './draftSelectors';
import { draftActions } from './orderDraftSlice';

const PERSIST_DELAY_MS = 200;

/** Keeps the stored copy of the open draft, and its files, in step with the store. */
export function createDraftMiddleware(dependencies: AppDependencies): Middleware<object, DraftRootState> {
  const { startListening, middleware } = createListenerMiddleware<DraftRootState>();

  startListening({
    // Closing is no change: the editor also unmounts when Android destroys the activity, and the draft must survive that.
    predicate: (_action, state, previousState) =>
      state.orderDraft.draft !== null && selectUnsavedDraft(state) !== selectUnsavedDraft(previousState),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      const draft = selectUnsavedDraft(getState());

      // Debounces the writes while the user types.
      cancelActiveListeners();
      await delay(PERSIST_DELAY_MS);

      const write = dependencies.database.runInTransaction(({ drafts }) =>
        draft ? drafts.save(draft) : drafts.clear(),
      );
      const [result] = await Promise.allSettled([write]);
      dispatch(draftActions.setPersistenceFailed(result.status === 'rejected'));
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.orderDraft.draft !== previousState.orderDraft.draft,
    async effect(_action, { getState, getOriginalState }) {
      const previousDraft = getOriginalState().orderDraft.draft;
      const { draft } = getState().orderDraft;
      if (!draft || previousDraft?.id !== draft.id) {
        return;
      }

      const fileUris = listOrderFileUris(draft);
      const removedFileUris = listOrderFileUris(previousDraft).filter((fileUri) => !fileUris.includes(fileUri));
      if (removedFileUris.length > 0) {
        await deleteUnsavedFiles(dependencies, draft.id, removedFileUris);
      }
    },
  });

  return middleware;
}
