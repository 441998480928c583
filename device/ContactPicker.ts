import type { ContactSnapshot } from '@/domain/contact';

import type { PickerResult } from './PickerResult';

export interface ContactPicker {
  pickContact(): Promise<PickerResult<ContactSnapshot>>;
}
