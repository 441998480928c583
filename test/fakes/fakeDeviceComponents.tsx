import { type ReactElement, useImperativeHandle, useState } from 'react';
import { Pressable, TextInput } from 'react-native';

import type { CalendarDatePickerProps, DeviceComponents, SignaturePadProps } from '@/device/DeviceComponents';

export const fakeDeviceComponents: DeviceComponents = {
  SignaturePad: FakeSignaturePad,
  CalendarDatePicker: FakeDatePicker,
};

/** Each press of "Draw stroke" adds a stroke. */
function FakeSignaturePad({ ref, onSigned, onEmpty }: SignaturePadProps): ReactElement {
  const [strokeCount, setStrokeCount] = useState(0);

  useImperativeHandle(ref, () => ({
    undoStroke: () => setStrokeCount(Math.max(strokeCount - 1, 0)),
    clearStrokes: () => setStrokeCount(0),
    submitSignature: () => (strokeCount > 0 ? onSigned(`data:image/png;base64,${btoa('signature')}`) : onEmpty()),
  }));

  return <Pressable role="button" aria-label="Draw stroke" onPress={() => setStrokeCount(strokeCount + 1)} />;
}

/** Entering text in "Date picker" selects that date. */
function FakeDatePicker({ isOpen, onSelect, onClose }: CalendarDatePickerProps): ReactElement | null {
  function selectDate(date: string): void {
    onSelect(date);
    onClose();
  }

  return isOpen ? <TextInput aria-label="Date picker" onChangeText={selectDate} /> : null;
}
