import type { OrderDraft } from '@/domain/orderDraft';

/** Holds the one draft that is open in the editor, so that it survives the end of the process. */
export interface DraftRepository {
  find(): Promise<OrderDraft | null>;
  save(draft: OrderDraft): Promise<void>;
  clear(): Promise<void>;
}
