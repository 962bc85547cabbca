import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Column, Row } from './Stack';

interface TabHeaderProps {
  /** A string, or a control such as `CircleSwitcher`. */
  title: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The navy header of a tab. */
export function TabHeader({ title, actions, children }: TabHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <FocusedStatusBar style="light" />
      <Column gap="sm" style={styles.content}>
        <Row gap="xs" style={styles.titleRow}>
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <AppText
                variant="display"
                color="onHeader"
                role="heading"
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
            ) : (
              title
            )}
          </View>
          {actions}
        </Row>
        {children}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.header },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  titleRow: { minHeight: CONTROL_HEIGHT },
  title: { flex: 1, alignItems: 'flex-start' },
}));
