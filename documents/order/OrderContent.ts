import type { Attachment } from '@/domain/attachment';
import type { StoredFileUri } from '@/domain/storedFile';

import type { PageFooter } from '../layout/assemblePages';
import type { Table } from '../table/Table';

type LabelName =
  | 'title'
  | 'orderNumber'
  | 'orderDate'
  | 'expectedDate'
  | 'currency'
  | 'sender'
  | 'vendor'
  | 'recipient'
  | 'attention'
  | 'taxId'
  | 'lineNumber'
  | 'description'
  | 'quantity'
  | 'rate'
  | 'tax'
  | 'amount'
  | 'subtotal'
  | 'discount'
  | 'shipping'
  | 'total'
  | 'roundingNote'
  | 'notes'
  | 'terms'
  | 'attachments'
  | 'signature';

export type DocumentLabels = Record<LabelName, string> & Pick<PageFooter, 'formatPageNumber'>;

export interface LabeledText {
  label: string;
  text: string;
}

export interface Party {
  label: string;
  name: string;
  detailLines: string[];
}

/** An order as formatted text. Every template lays out the same content. */
export interface OrderContent {
  title: string;
  logoUri: StoredFileUri | null;
  sender: Party;
  /** The vendor and the recipient, where the order has them. */
  addressees: Party[];
  metadata: LabeledText[];
  itemTable: Table;
  summaryRows: LabeledText[];
  total: LabeledText;
  roundingNote: string | null;
  /** The notes, the terms and the names of the files that have no page of their own. */
  remarks: LabeledText[];
  signature: { fileUri: StoredFileUri; label: string } | null;
  imageAttachments: Attachment[];
  footer: PageFooter;
}
