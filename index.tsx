import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { AndroidDatePicker } from '@/components/device/AndroidDatePicker';
import { CanvasSignaturePad } from '@/components/device/CanvasSignaturePad';
import { IosDatePicker } from '@/components/device/IosDatePicker';
import { createSnapshotStore } from '@/database/sqlite/createSnapshotStore';
import { createSqliteDatabase } from '@/database/sqlite/createSqliteDatabase';
import { expoContactPicker } from '@/device/adapters/expoContactPicker';
import { expoDocumentPicker } from '@/device/adapters/expoDocumentPicker';
import { expoFileStore } from '@/device/adapters/expoFileStore';
import { expoFileViewer } from '@/device/adapters/expoFileViewer';
import { expoFontLoader } from '@/device/adapters/expoFontLoader';
import { expoHaptics } from '@/device/adapters/expoHaptics';
import { expoImagePicker } from '@/device/adapters/expoImagePicker';
import { expoImageProcessor } from '@/device/adapters/expoImageProcessor';
import { expoMailComposer } from '@/device/adapters/expoMailComposer';
import { expoPdfPrinter } from '@/device/adapters/expoPdfPrinter';
import { expoShareSheet } from '@/device/adapters/expoShareSheet';
import { expoUrlLauncher } from '@/device/adapters/expoUrlLauncher';
import { openExpoSqlConnection } from '@/device/adapters/openExpoSqlConnection';
import { viewShotCapture } from '@/device/adapters/viewShotCapture';
import type { DeviceComponents } from '@/device/DeviceComponents';
import type { AppDependencies } from '@/services/AppDependencies';

const database = createSqliteDatabase(openExpoSqlConnection);

const dependencies: AppDependencies = {
  database,
  snapshotStore: createSnapshotStore(database, openExpoSqlConnection),
  fileStore: expoFileStore,
  preferenceStore: AsyncStorage,
  pdfPrinter: expoPdfPrinter,
  fontLoader: expoFontLoader,
  mailComposer: expoMailComposer,
  shareSheet: expoShareSheet,
  fileViewer: expoFileViewer,
  imagePicker: expoImagePicker,
  imageProcessor: expoImageProcessor,
  documentPicker: expoDocumentPicker,
  contactPicker: expoContactPicker,
  viewCapture: viewShotCapture,
  urlLauncher: expoUrlLauncher,
  haptics: expoHaptics,
  clock: { getCurrentTime: () => new Date() },
  getLocale: () => getLocales()[0],
  generateId: randomUUID,
};

const deviceComponents: DeviceComponents = {
  SignaturePad: CanvasSignaturePad,
  CalendarDatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
};

registerRootComponent(() => <AppRoot dependencies={dependencies} deviceComponents={deviceComponents} />);
