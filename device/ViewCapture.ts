import type { View } from 'react-native';

export interface ViewCapture {
  /** Resolves to the URI of a temporary PNG file with the view at its size in physical pixels. */
  capturePng(view: View): Promise<string>;
}
