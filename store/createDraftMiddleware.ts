import { createListenerMiddleware, type Dispatch, type Middleware } from '@reduxjs/toolkit';
import debounce from 'lodash/debounce';

import { listOrderFileUris } from '@/domain/order';
import type { OrderDraft } from '@/domain/orderDraft';
import type { AppDependencies } from '@/services/AppDependencies';
import { deleteUnsavedFiles } from '@/services/drafts/discardDraft';

import { type DraftRootState, selectUnsavedDraft } from './draftSelectors';
import { draftActions } from './orderDraftSlice';

const PERSIST_DELAY_MS = 200;

/** Keeps the stored copy of the open draft, and its files, in step with the store. */
export function createDraftMiddleware(dependencies: AppDependencies): Middleware<object, DraftRootState> {
  const { startListening, middleware } = createListenerMiddleware<DraftRootState>();

  const persistDraft = debounce(async (draft: OrderDraft | null, dispatch: Dispatch) => {
    const write = dependencies.database.runInTransaction(({ drafts }) => (draft ? drafts.save(draft) : drafts.clear()));
    const [result] = await Promise.allSettled([write]);
    dispatch(draftActions.setPersistenceFailed(result.status === 'rejected'));
  }, PERSIST_DELAY_MS);

  startListening({
    // Closing is no change: the editor also unmounts when Android destroys the activity, and the draft must survive that.
    predicate: (_action, state, previousState) =>
      state.orderDraft.draft !== null && selectUnsavedDraft(state) !== selectUnsavedDraft(previousState),
    effect: (_action, { dispatch, getState }) => void persistDraft(selectUnsavedDraft(getState()), dispatch),
  });

  startListening({
    // The save's transaction clears the stored draft. A pending write must run before it, or it stores the draft again.
    actionCreator: draftActions.recordSaveAttempt,
    effect: () => void persistDraft.flush(),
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
