import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, renderHook } from '@testing-library/react-native';
import { performAndroidHapticsAsync } from 'expo-haptics';
import { startActivityAsync } from 'expo-intent-launcher';
import { composeAsync } from 'expo-mail-composer';
import { BackHandler } from 'react-native';

import { AndroidDatePicker } from '@/components/device/AndroidDatePicker';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { expoFileViewer } from '../../adapters/expoFileViewer';
import { expoHaptics } from '../../adapters/expoHaptics';
import { expoMailComposer } from '../../adapters/expoMailComposer';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ contentUri: 'content://a.pdf' })) }));
jest.mock('expo-haptics');
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-mail-composer');

it('does not trust the sent status of the mail composer', async () => {
  composeAsync.mockResolvedValue({ status: 'sent' });

  expect(await expoMailComposer.composeMessage({})).toBe('unknown');
});

it('opens a file with a view intent that grants read access', async () => {
  await expoFileViewer.openFile({ uri: 'file:///a.pdf', mimeType: 'application/pdf' });

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://a.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

it('plays a haptic that needs no permission', () => {
  expoHaptics.playSuccess();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('context-click');
});

it('consumes the back button while a handler is enabled', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(true, onBack));

  const isConsumed = addEventListener.mock.lastCall[1]();

  expect(isConsumed).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

describe('AndroidDatePicker', () => {
  const renderPicker = (onSelect) => (
    <AndroidDatePicker isOpen initialDate="2027-01-08" onSelect={onSelect} onClose={jest.fn()} />
  );

  it('opens one dialog, however often it renders', () => {
    render(renderPicker(jest.fn())).rerender(renderPicker(jest.fn()));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the local date of the selection', () => {
    const onSelect = jest.fn();
    render(renderPicker(onSelect));

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 10, 23, 30));

    expect(onSelect).toHaveBeenCalledWith('2027-03-10');
  });
});
