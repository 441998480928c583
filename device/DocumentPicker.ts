import type { PickedFile } from './PickerResult';

export interface DocumentPicker {
  /** Resolves to null after a cancellation. Access to the file is temporary, so read or copy it at once. */
  pickDocument(): Promise<PickedFile | null>;
}
