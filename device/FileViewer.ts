import type { SharedFile } from './ShareSheet';

export interface FileViewer {
  /** Opens the file in another app. Rejects when no installed app handles its type. */
  openFile(file: SharedFile): Promise<void>;
}
