import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import type { HomeWidget } from '@/services/HomeWidget';

import { getWidgetColors } from './getWidgetColors';
import { IosIssueWidget, type IosWidgetProps } from './IosIssueWidget';

// The name must equal the one in app.config.ts.
const widget = createWidget<IosWidgetProps>('LatestIssue', IosIssueWidget);

/** Writes to the app group's directory, the only one that the extension can read. */
function replacePhoto(photoBase64: string): string {
  const file = new File(widgetsDirectory, 'lead-photo.jpg');
  if (file.exists) file.delete();
  if (photoBase64 === '') return '';
  file.create();
  file.write(photoBase64, { encoding: 'base64' });
  return file.uri;
}

export const homeWidget: HomeWidget = {
  // The extension draws from the stored timeline, without starting the app.
  initialize() {},

  async setContent({ photoBase64, dueIssue, ...content }) {
    const colors = {
      light: getWidgetColors(content, 'light'),
      dark: getWidgetColors(content, 'dark'),
    };
    const issue = { ...content, colors, photoUri: replacePhoto(photoBase64) };
    const now = Date.now();
    const timeline = [{ date: new Date(now), props: { issue } }];
    if (dueIssue) {
      const { publishAt, ...texts } = dueIssue;
      timeline.push({
        // The entries must be in order, also while a publication is late.
        date: new Date(Math.max(publishAt, now + 1)),
        props: { issue: { ...issue, ...texts, nextPublication: '', photoUri: '' } },
      });
    }
    widget.updateTimeline(timeline);
  },
};
