import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../Services';

export const viewCapture: ViewCapture = {
  captureView: (view) => captureRef(view, { format: 'jpg', quality: 0.85, result: 'base64' }),
};
