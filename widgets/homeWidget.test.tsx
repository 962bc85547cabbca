import AsyncStorage from '@react-native-async-storage/async-storage';
import { createWidget } from 'expo-widgets';
import { AppRegistry, NativeModules } from 'react-native';

import { homeWidget as androidWidget } from './homeWidget.android';
import { homeWidget as iosWidget } from './homeWidget.ios';

const mockFiles = new Map();

// The library is real, and only its native module is replaced. It reads `Platform.OS` on import.
jest.mock('react-native-android-widget', () => {
  const { NativeModules, Platform } = require('react-native');
  NativeModules.AndroidWidget = {
    drawWidgetById: jest.fn(),
    getWidgetInfo: jest.fn(async () => []),
  };
  const platformOs = jest.replaceProperty(Platform, 'OS', 'android');
  const library = jest.requireActual('react-native-android-widget');
  platformOs.restore();
  return library;
});
jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group/',
  createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })),
}));
jest.mock('expo-file-system', () => ({
  File: function createFile(directory, name) {
    const uri = directory + name;
    return {
      uri,
      exists: mockFiles.has(uri),
      create: () => mockFiles.set(uri, ''),
      write: (content) => mockFiles.set(uri, content),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const ISSUE = {
  masthead: 'Home Times',
  styleId: 'classic',
  issueNumber: 'No. 12',
  headline: 'Cat Found',
  nextPublication: 'Next: Sunday, 09:00',
  photoBase64: 'cGhvdG8=',
  url: 'inkfold://issue/home/twelve',
};
const SIGNED_OUT = {
  ...ISSUE,
  masthead: 'Inkfold',
  issueNumber: '',
  headline: 'Sign in',
  nextPublication: '',
  photoBase64: '',
};

function listNodes(node) {
  if (!node?.type) return [];
  return [node, ...[node.children ?? node.props.children].flat().flatMap(listNodes)];
}

function listValues(tree, propName) {
  return listNodes(tree).flatMap(({ props }) => props[propName] || []);
}

describe('iOS', () => {
  const [, layoutSource] = createWidget.mock.calls[0];
  const { updateTimeline } = createWidget.mock.results[0].value;

  /** Evaluates the serialized layout as the extension does, with only @expo/ui in scope. */
  function evaluateLayout(props, widgetFamily) {
    const createNode = (type, nodeProps) => ({ type, props: nodeProps });
    const scope = {
      ...require('@expo/ui/swift-ui/modifiers'),
      ...Object.fromEntries(Object.keys(require('@expo/ui/swift-ui')).map((name) => [name, name])),
      _jsx: createNode,
      _jsxs: createNode,
    };
    const renderLayout = new Function(...Object.keys(scope), `return (${layoutSource})`)(
      ...Object.values(scope),
    );
    return renderLayout(props, { widgetFamily, colorScheme: 'light' });
  }

  function listTexts(tree) {
    return listValues(tree, 'children').filter((child) => typeof child === 'string');
  }

  it.each(['systemSmall', 'systemMedium'])('shows the issue in %s', async (widgetFamily) => {
    await iosWidget.setContent(ISSUE);
    const tree = evaluateLayout(updateTimeline.mock.lastCall[0][0].props, widgetFamily);
    expect(listTexts(tree)).toEqual(['Home Times', 'No. 12', 'Cat Found', 'Next: Sunday, 09:00']);
    expect(listValues(tree, 'uiImage')).toEqual(['file:///group/lead-photo.jpg']);
    expect(tree.props.modifiers).toContainEqual({ $type: 'widgetURL', url: ISSUE.url });
  });

  it('replaces the issue at the next publication time', async () => {
    const publishAt = Date.now() + 60_000;
    const dueIssue = { publishAt, issueNumber: 'No. 13', headline: 'Due', url: 'inkfold://' };
    await iosWidget.setContent({ ...ISSUE, dueIssue });
    const [, { date, props }] = updateTimeline.mock.lastCall[0];
    const tree = evaluateLayout(props, 'systemSmall');
    expect(date).toEqual(new Date(publishAt));
    expect(listTexts(tree)).toEqual(['Home Times', 'No. 13', 'Due']);
    expect(listValues(tree, 'uiImage')).toEqual([]);
  });

  it("renders WidgetKit's placeholder, which has no props", () => {
    expect(listTexts(evaluateLayout({}, 'systemSmall'))).toEqual(['Inkfold']);
  });

  it('deletes the shared photo when the content has none', async () => {
    await iosWidget.setContent(ISSUE);
    await iosWidget.setContent(SIGNED_OUT);
    expect(mockFiles.size).toBe(0);
  });
});

describe('Android', () => {
  const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;

  /** Returns the light tree that the library would hand to its native module. */
  async function runWidgetTask(width) {
    const registerTask = jest
      .spyOn(AppRegistry, 'registerHeadlessTask')
      .mockImplementation(() => {});
    androidWidget.initialize(SIGNED_OUT);
    await registerTask.mock.lastCall[1]()({ widgetAction: 'WIDGET_ADDED', width, height: 170 });
    return drawWidgetById.mock.lastCall[0].light;
  }

  beforeEach(() => AsyncStorage.clear());

  it.each([150, 320])('draws the stored issue into a new widget of width %i', async (width) => {
    await androidWidget.setContent(ISSUE);
    const tree = await runWidgetTask(width);
    expect(listValues(tree, 'text')).toEqual([
      'Home Times',
      'No. 12',
      'Cat Found',
      'Next: Sunday, 09:00',
    ]);
    expect(listValues(tree, 'image')).toEqual([{ uri: 'data:image/jpeg;base64,cGhvdG8=' }]);
    expect(tree.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: ISSUE.url },
    });
  });

  it('draws the default content before the app has run', async () => {
    expect(listValues(await runWidgetTask(150), 'text')).toEqual(['Inkfold', 'Sign in']);
  });

  it('redraws an existing widget on setContent', async () => {
    drawWidgetById.mockClear();
    getWidgetInfo.mockResolvedValueOnce([{ widgetId: 7, width: 150, height: 170 }]);
    await androidWidget.setContent(ISSUE);
    expect(drawWidgetById.mock.calls).toEqual([[expect.anything(), 'LatestIssueSmall', 7]]);
  });
});
