import type { MailMessage } from '@/device/MailComposer';
import type { PrintRequest } from '@/device/PdfPrinter';
import type { SharedFile } from '@/device/ShareSheet';
import type { AppDependencies } from '@/services/AppDependencies';

import { createFakeFileStore, type FakeFileStore } from './createFakeFileStore';
import { createInMemoryDatabase } from '../database/createInMemoryDatabase';

export const TODAY = '2027-01-08';

/** What the app has handed to the device. */
interface DeviceOutput {
  printRequests: PrintRequest[];
  mailMessages: MailMessage[];
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  openedUris: string[];
}

export interface FakeDependencies extends AppDependencies {
  fileStore: FakeFileStore;
  output: DeviceOutput;
}

/** Pickers report a cancellation and the mail composer reports `sent`, unless `overrides` replaces them. */
export function createFakeDependencies(overrides: Partial<FakeDependencies> = {}): FakeDependencies {
  const fileStore = overrides.fileStore ?? createFakeFileStore();
  const output: DeviceOutput = {
    printRequests: [],
    mailMessages: [],
    sharedFiles: [],
    sharedTexts: [],
    openedUris: [],
  };
  let idCount = 0;

  function generateId(): string {
    idCount += 1;
    return `id-${idCount}`;
  }

  async function writeTemporaryFile(content: string): Promise<string> {
    const uri = fileStore.getCacheUri(generateId());
    await fileStore.writeBytes(uri, Buffer.from(content));
    return uri;
  }

  return {
    output,
    fileStore,
    generateId,
    database: createInMemoryDatabase(),
    snapshotStore: { create: rejectSnapshot, prepare: rejectSnapshot, read: rejectSnapshot, restore: rejectSnapshot },
    preferenceStore: createFakePreferenceStore(),
    pdfPrinter: {
      printToFile(request) {
        output.printRequests.push(request);
        return writeTemporaryFile('pdf');
      },
    },
    fontLoader: { getDocumentFontUri: (weight) => writeTemporaryFile(weight) },
    mailComposer: {
      isAvailable: async () => true,
      async composeMessage(message) {
        output.mailMessages.push(message);
        return 'sent';
      },
    },
    shareSheet: {
      shareFile: async (file) => void output.sharedFiles.push(file),
      shareText: async (text) => void output.sharedTexts.push(text),
    },
    fileViewer: { openFile: async ({ uri }) => void output.openedUris.push(uri) },
    imagePicker: { pickImages: async () => ({ status: 'canceled' }) },
    imageProcessor: {
      async encodeImage(uri, { format }) {
        await fileStore.readBytes(uri);
        return writeTemporaryFile(format);
      },
    },
    documentPicker: { pickDocument: async () => null },
    contactPicker: { pickContact: async () => ({ status: 'canceled' }) },
    viewCapture: { capturePng: () => writeTemporaryFile('png') },
    urlLauncher: {
      openUrl: async (url) => void output.openedUris.push(url),
      openAppSettings: async () => void output.openedUris.push('app-settings:'),
    },
    haptics: { playSuccess: () => undefined, playSelection: () => undefined },
    clock: { getCurrentTime: () => new Date(`${TODAY}T09:41`) },
    getLocale: () => ({ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' }),
    ...overrides,
  };
}

function rejectSnapshot(uri: string): Promise<never> {
  return Promise.reject(new Error(`A snapshot is a SQLite file, so use createInstallation: uri=${uri}`));
}

function createFakePreferenceStore(): AppDependencies['preferenceStore'] {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
