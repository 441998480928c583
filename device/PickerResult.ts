export type PickerResult<Value> = { status: 'picked'; value: Value } | { status: 'canceled' } | { status: 'denied' };

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  /** Null when the provider does not report a size. */
  sizeBytes: number | null;
}
