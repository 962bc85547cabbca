import { parseJson } from '@inkfold/core/parseJson';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { widgetContentSchema, type HomeWidget, type WidgetContent } from '@/services/HomeWidget';

import { AndroidIssueWidget } from './AndroidIssueWidget';

// The names must equal those in app.config.ts.
const WIDGET_NAMES = ['LatestIssueSmall', 'LatestIssueMedium'];
const CONTENT_KEY = 'widget';

function renderContent(content: WidgetContent, { width, height }: WidgetInfo) {
  const props = { content, width, height };
  return {
    light: <AndroidIssueWidget {...props} colorScheme="light" />,
    dark: <AndroidIssueWidget {...props} colorScheme="dark" />,
  };
}

export const homeWidget: HomeWidget = {
  initialize(defaultContent) {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
      const stored = widgetContentSchema.safeParse(
        parseJson(await AsyncStorage.getItem(CONTENT_KEY)),
      );
      renderWidget(renderContent(stored.data ?? defaultContent, widgetInfo));
    });
  },

  async setContent(content) {
    await AsyncStorage.setItem(CONTENT_KEY, JSON.stringify(content));
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (info) => renderContent(content, info),
      });
    }
  },
};
