import type { ComponentType, Ref } from 'react';

import type { CalendarDate } from '@/domain/dates';

export interface SignaturePadHandle {
  undoStroke(): void;
  clearStrokes(): void;
  /** Calls `onSigned` or `onEmpty`. */
  submitSignature(): void;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  /** Receives the data URI of a trimmed, transparent PNG. */
  onSigned: (dataUri: string) => void;
  onEmpty: () => void;
}

export interface CalendarDatePickerProps {
  isOpen: boolean;
  title: string;
  initialDate: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** Called after a selection and after a cancellation. */
  onClose: () => void;
}

/** The components that have only a native implementation. */
export interface DeviceComponents {
  SignaturePad: ComponentType<SignaturePadProps>;
  CalendarDatePicker: ComponentType<CalendarDatePickerProps>;
}
