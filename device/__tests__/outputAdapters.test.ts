import { Asset } from 'expo-asset';
import { openSettings, openURL } from 'expo-linking';
import { composeAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { expoFontLoader } from '../adapters/expoFontLoader';
import { expoMailComposer } from '../adapters/expoMailComposer';
import { expoPdfPrinter } from '../adapters/expoPdfPrinter';
import { expoShareSheet } from '../adapters/expoShareSheet';
import { expoUrlLauncher } from '../adapters/expoUrlLauncher';
import { viewShotCapture } from '../adapters/viewShotCapture';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), MailComposerStatus: { SENT: 'sent' } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.useFakeTimers();

describe('expoPdfPrinter', () => {
  const request = { html: '<p>', width: 595, height: 842 };

  it('prints at the page size, without the system font scale', async () => {
    printToFileAsync.mockResolvedValue({ uri: 'file:///a.pdf' });

    expect(await expoPdfPrinter.printToFile(request)).toBe('file:///a.pdf');
    expect(printToFileAsync).toHaveBeenCalledWith({ ...request, textZoom: 100 });
  });

  it('holds a second print until the one that hangs has timed out', async () => {
    printToFileAsync.mockReturnValueOnce(new Promise(() => undefined)).mockResolvedValue({ uri: 'file:///b.pdf' });

    const results = Promise.allSettled([expoPdfPrinter.printToFile(request), expoPdfPrinter.printToFile(request)]);
    await jest.advanceTimersByTimeAsync(89_000);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await results).toMatchObject([{ status: 'rejected' }, { value: 'file:///b.pdf' }]);
  });
});

it('passes the message and its attachment to the mail composer', async () => {
  composeAsync.mockResolvedValue({ status: 'sent' });

  await expoMailComposer.composeMessage({
    recipient: 'a@example.com',
    subject: 'Subject',
    body: 'Body',
    attachmentUris: ['file:///a.pdf'],
  });

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['a@example.com'],
    subject: 'Subject',
    body: 'Body',
    attachments: ['file:///a.pdf'],
  });
});

it('shares a file with its MIME type', async () => {
  await expoShareSheet.shareFile({ uri: 'file:///a.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf' });
});

it.each(['/tmp/a.png', 'file:///tmp/a.png'])('returns the capture at %s as a file URI', async (location) => {
  captureRef.mockResolvedValue(location);

  expect(await viewShotCapture.capturePng({})).toBe('file:///tmp/a.png');
});

it('returns the local file of a bundled font', async () => {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: 'file:///Inter.ttf' }) });

  expect(await expoFontLoader.getDocumentFontUri('regular')).toBe('file:///Inter.ttf');
});

it('rejects when no app opens a URL', async () => {
  openURL.mockRejectedValue(new Error('No activity found'));

  await expect(expoUrlLauncher.openUrl('tel:1')).rejects.toThrow('No activity found');
});

it("opens the app's system settings", async () => {
  await expoUrlLauncher.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
