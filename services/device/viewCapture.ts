import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../Services';

export const viewCapture: ViewCapture = {
  captureView: (view) =>
    // Without `useRenderInContext`, iOS returns a blank image for a view as tall as a long clipping.
    captureRef(view, { format: 'jpg', quality: 0.85, result: 'base64', useRenderInContext: true }),
};
