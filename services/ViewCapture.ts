import type { View } from 'react-native';

export interface ViewCapture {
  /** Resolves to a JPEG of `view`: its bytes in base64, or the URI of a temporary file. */
  captureView(view: View, result: 'base64' | 'tmpfile'): Promise<string>;
}
