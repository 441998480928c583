import { notificationAsync } from 'expo-haptics';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import { expoFileViewer } from '../../adapters/expoFileViewer';
import { expoHaptics } from '../../adapters/expoHaptics';
import { expoMailComposer } from '../../adapters/expoMailComposer';

jest.mock('expo-haptics');
jest.mock('expo-mail-composer');
jest.mock('expo-sharing');

it.each([
  ['sent', 'sent'],
  ['saved', 'notSent'],
  ['cancelled', 'notSent'],
])('reports the mail status %s as %s', async (status, expected) => {
  composeAsync.mockResolvedValue({ status });

  expect(await expoMailComposer.composeMessage({})).toBe(expected);
});

it('opens a file through the share sheet', async () => {
  await expoFileViewer.openFile({ uri: 'file:///a.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf' });
});

it('plays the success notification haptic', () => {
  expoHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
