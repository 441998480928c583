import type { Database } from '@/database/Database';
import type { SnapshotStore } from '@/database/SnapshotStore';
import type { ContactPicker } from '@/device/ContactPicker';
import type { DocumentPicker } from '@/device/DocumentPicker';
import type { FileStore } from '@/device/FileStore';
import type { FileViewer } from '@/device/FileViewer';
import type { FontLoader } from '@/device/FontLoader';
import type { Haptics } from '@/device/Haptics';
import type { ImagePicker } from '@/device/ImagePicker';
import type { ImageProcessor } from '@/device/ImageProcessor';
import type { MailComposer } from '@/device/MailComposer';
import type { PdfPrinter } from '@/device/PdfPrinter';
import type { PreferenceStore } from '@/device/PreferenceStore';
import type { ShareSheet } from '@/device/ShareSheet';
import type { UrlLauncher } from '@/device/UrlLauncher';
import type { ViewCapture } from '@/device/ViewCapture';
import type { DeviceLocale } from '@/domain/localeDefaults';

/** All that the app needs from the device. Each entry point passes its own implementation. */
export interface AppDependencies {
  database: Database;
  snapshotStore: SnapshotStore;
  fileStore: FileStore;
  preferenceStore: PreferenceStore;
  pdfPrinter: PdfPrinter;
  fontLoader: FontLoader;
  mailComposer: MailComposer;
  shareSheet: ShareSheet;
  fileViewer: FileViewer;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  documentPicker: DocumentPicker;
  contactPicker: ContactPicker;
  viewCapture: ViewCapture;
  urlLauncher: UrlLauncher;
  haptics: Haptics;
  clock: { getCurrentTime(): Date };
  getLocale: () => DeviceLocale;
  generateId: () => string;
}
