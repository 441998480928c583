import type { PickedFile, PickerResult } from './PickerResult';

export interface ImagePicker {
  pickImages(maxCount: number): Promise<PickerResult<PickedFile[]>>;
}
