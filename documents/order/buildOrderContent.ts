import { isImageAttachment } from '@/domain/attachment';
import type { Business, BusinessProfile } from '@/domain/business';
import type { ContactSnapshot } from '@/domain/contact';
import { formatDate } from '@/domain/dates';
import type { PrintableOrder } from '@/domain/order';
import type { StoredFileUri } from '@/domain/storedFile';
import { calculateMemoizedTotals, hasRoundingDifference } from '@/domain/totals';

import { buildItemTable } from './buildItemTable';
import { buildTotalRows } from './buildTotalRows';
import type { DocumentLabels, LabeledText, OrderContent, Party } from './OrderContent';

interface OrderDocumentInput extends BusinessProfile {
  order: PrintableOrder;
  labels: DocumentLabels;
  /** Images that cannot be drawn. A logo or a signature is left out, and an attachment is listed by name. */
  unavailableUris: StoredFileUri[];
}

export function buildOrderContent({
  order,
  business,
  settings,
  labels,
  unavailableUris,
}: OrderDocumentInput): OrderContent {
  const isAvailable = (fileUri: StoredFileUri | null): fileUri is StoredFileUri =>
    fileUri !== null && !unavailableUris.includes(fileUri);

  const totals = calculateMemoizedTotals(order);
  const attachments = settings.attachmentsInPdf ? order.attachments : [];
  const imageAttachments = attachments.filter((file) => isImageAttachment(file) && isAvailable(file.fileUri));
  const otherFileNames = attachments.filter((file) => !imageAttachments.includes(file)).map((file) => file.name);

  return {
    title: labels.title,
    logoUri: isAvailable(business.logoUri) ? business.logoUri : null,
    sender: buildSender(business, labels),
    addressees: [
      order.vendorSnapshot && buildAddressee(labels.vendor, order.vendorSnapshot, labels),
      order.recipientSnapshot && buildAddressee(labels.recipient, order.recipientSnapshot, labels),
    ].filter((party) => party !== null),
    metadata: omitEmptyTexts([
      { label: labels.orderNumber, text: order.number },
      { label: labels.orderDate, text: formatDate(order.orderDate, business.dateFormat) },
      {
        label: labels.expectedDate,
        text: order.expectedDate ? formatDate(order.expectedDate, business.dateFormat) : '',
      },
      { label: labels.currency, text: order.currency },
    ]),
    itemTable: buildItemTable(order, business, labels),
    ...buildTotalRows(order, totals, business, labels),
    roundingNote: hasRoundingDifference(order.lineItems, totals) ? labels.roundingNote : null,
    remarks: omitEmptyTexts([
      { label: labels.notes, text: order.notes.trim() },
      { label: labels.terms, text: order.terms.trim() },
      { label: labels.attachments, text: otherFileNames.join('\n') },
    ]),
    signature: isAvailable(order.signatureUri) ? { fileUri: order.signatureUri, label: labels.signature } : null,
    imageAttachments,
    footer: { businessName: business.name, reference: order.number, formatPageNumber: labels.formatPageNumber },
  };
}

export function buildSender({ name, address, phone, email, taxId }: Business, labels: DocumentLabels): Party {
  const taxIdLine = taxId && `${labels.taxId} ${taxId}`;

  return { label: labels.sender, name, detailLines: [address, phone, email, taxIdLine].filter(Boolean) };
}

function buildAddressee(label: string, contact: ContactSnapshot, labels: DocumentLabels): Party {
  const { name, contactPerson, address, phone, email } = contact;
  const attentionLine = contactPerson && `${labels.attention} ${contactPerson}`;

  return { label, name, detailLines: [attentionLine, address, phone, email].filter(Boolean) };
}

function omitEmptyTexts(entries: LabeledText[]): LabeledText[] {
  return entries.filter((entry) => entry.text !== '');
}
