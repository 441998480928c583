export interface SharedFile {
  uri: string;
  mimeType: string;
}

/** Both methods resolve identically after sharing and after a cancellation. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
