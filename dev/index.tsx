import '@expo/metro-runtime';
import './polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { AppRoot } from '@/AppRoot';
import { createSqliteDatabase } from '@/database/sqlite/createSqliteDatabase';
import { expoDocumentPicker } from '@/device/adapters/expoDocumentPicker';
import { expoFontLoader } from '@/device/adapters/expoFontLoader';
import { expoImagePicker } from '@/device/adapters/expoImagePicker';
import type { DeviceComponents } from '@/device/DeviceComponents';
import type { AppDependencies } from '@/services/AppDependencies';

import { BrowserDatePicker } from './adapters/BrowserDatePicker';
import { browserContactPicker, browserMailComposer, browserUrlLauncher } from './adapters/browserDialogAdapters';
import { browserFileStore, startFileWorker } from './adapters/browserFileStore';
import { browserImageProcessor } from './adapters/browserImageProcessor';
import { browserPdfPrinter } from './adapters/browserPdfPrinter';
import { browserShareSheet } from './adapters/browserShareSheet';
import { BrowserSignaturePad } from './adapters/BrowserSignaturePad';
import { browserViewCapture } from './adapters/browserViewCapture';
import { createBrowserSnapshotStore } from './adapters/createBrowserSnapshotStore';
import { openBrowserSqlConnection } from './adapters/openBrowserSqlConnection';
import { applyConditions } from './applyConditions';
import { getPreviewLocale, getPreviewTime, PREVIEW_OPTIONS } from './previewOptions';
import { seedSampleData } from './sampleData/seedSampleData';

const database = createSqliteDatabase(openBrowserSqlConnection);

const browserDependencies: AppDependencies = {
  database,
  snapshotStore: createBrowserSnapshotStore(database),
  fileStore: browserFileStore,
  preferenceStore: AsyncStorage,
  pdfPrinter: browserPdfPrinter,
  fontLoader: expoFontLoader,
  mailComposer: browserMailComposer,
  shareSheet: browserShareSheet,
  fileViewer: { openFile: browserShareSheet.shareFile },
  imagePicker: expoImagePicker,
  imageProcessor: browserImageProcessor,
  documentPicker: expoDocumentPicker,
  contactPicker: browserContactPicker,
  viewCapture: browserViewCapture,
  urlLauncher: browserUrlLauncher,
  haptics: { playSuccess: () => undefined, playSelection: () => undefined },
  clock: { getCurrentTime: getPreviewTime },
  getLocale: getPreviewLocale,
  generateId: () => crypto.randomUUID(),
};

const deviceComponents: DeviceComponents = { SignaturePad: BrowserSignaturePad, CalendarDatePicker: BrowserDatePicker };

async function prepareDependencies(): Promise<AppDependencies> {
  await startFileWorker();
  if (PREVIEW_OPTIONS.dataSetName) {
    await seedSampleData(browserDependencies, PREVIEW_OPTIONS.dataSetName);
  }
  return applyConditions(browserDependencies, PREVIEW_OPTIONS.conditionNames);
}

const pendingDependencies = prepareDependencies();

function PreviewRoot(): ReactElement {
  return <AppRoot dependencies={use(pendingDependencies)} deviceComponents={deviceComponents} />;
}

registerRootComponent(() => (
  <Suspense>
    <PreviewRoot />
  </Suspense>
));
