import { HStack, Image, Rectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  aspectRatio,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { ColorScheme } from '@/constants/colors';
import type { WidgetContent } from '@/services/HomeWidget';

import type { WidgetColors } from './getWidgetColors';

/** Stored in UserDefaults, which rejects null. WidgetKit's placeholder has no `issue`. */
export interface IosWidgetProps {
  issue?: Omit<WidgetContent, 'photoBase64' | 'dueIssue'> & {
    photoUri: string;
    colors: Record<ColorScheme, WidgetColors>;
  };
}

// The 'widget' directive serializes this function for the extension's own runtime. It can use only
// its arguments and @expo/ui: no other import, and no constant of this module.
export function IosIssueWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const issue = props.issue;
  if (!issue) return <Text modifiers={[containerBackground('clear', 'widget')]}>Inkfold</Text>;

  const colors = issue.colors[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const design =
    issue.styleId === 'sport' || issue.styleId === 'business' || issue.styleId === 'largePrint'
      ? 'default'
      : 'serif';
  const labelFont = font({ size: 11, weight: 'semibold' });

  const issueNumber = issue.issueNumber ? (
    <Text modifiers={[labelFont, foregroundStyle(colors.accent), lineLimit(1)]}>
      {issue.issueNumber}
    </Text>
  ) : null;
  const photo = issue.photoUri ? (
    <Image
      uiImage={issue.photoUri}
      modifiers={[
        resizable(),
        aspectRatio({ contentMode: 'fill' }),
        frame(isSmall ? { width: 42, height: 56 } : { width: 112, height: 84 }),
        clipped(),
        privacySensitive(),
      ]}
    />
  ) : null;

  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[containerBackground(colors.background, 'widget'), widgetURL(issue.url)]}
    >
      <Text
        modifiers={[
          font({ size: isSmall ? 17 : 22, weight: 'black', design: design }),
          foregroundStyle(colors.text),
          lineLimit(1),
          minimumScaleFactor(0.5),
        ]}
      >
        {issue.masthead}
      </Text>
      <Rectangle modifiers={[foregroundStyle(colors.text), frame({ height: 2 })]} />
      <HStack alignment="top" spacing={isSmall ? 6 : 12} modifiers={[layoutPriority(1)]}>
        <VStack alignment="leading" spacing={2}>
          {issueNumber}
          <Text
            modifiers={[
              font({ size: isSmall ? 13 : 17, weight: 'bold', design: design }),
              foregroundStyle(colors.text),
              lineLimit(isSmall ? 4 : 3),
              minimumScaleFactor(0.8),
              privacySensitive(),
            ]}
          >
            {issue.headline}
          </Text>
        </VStack>
        <Spacer minLength={0} />
        {photo}
      </HStack>
      <Spacer minLength={0} />
      <Text
        modifiers={[
          labelFont,
          foregroundStyle(colors.muted),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {issue.nextPublication}
      </Text>
    </VStack>
  );
}
