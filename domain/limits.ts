export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const LIMITS = {
  lineItemCount: 1000,
  quantity: 1_000_000,
  integerDigitCount: 12,
  decimalDigitCount: 8,
  codeLength: 40,
  nameLength: 200,
  addressLength: 500,
  addressLineCount: 10,
  descriptionLength: 2000,
  notesLength: 10_000,
  attachmentCount: 10,
  attachmentMegabytes: 10,
  logoPixels: 512,
} as const;
