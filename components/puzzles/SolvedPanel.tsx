import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { requestConfirmation } from '@/state/ui/confirmationStore';

const MEDAL_ANIMATION = ZoomIn.springify();

interface SolvedPanelProps {
  title: string;
  message: string;
  onRestart(): void;
}

export function SolvedPanel({ title, message, onRestart }: SolvedPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  useAnnouncement(title);

  async function confirmRestart() {
    const isConfirmed = await requestConfirmation({
      title: t('puzzles.restartTitle'),
      message: t('puzzles.restartMessage'),
      confirmLabel: t('puzzles.restart'),
      isDestructive: true,
    });
    if (isConfirmed) onRestart();
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Animated.View entering={MEDAL_ANIMATION} style={styles.medal}>
          <Icon name="trophy-variant" size={32} color="onAccent" />
        </Animated.View>
        <Column gap="xs" style={styles.texts}>
          <AppText variant="title" color="onPage" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText variant="small" color="muted" maxFontSizeMultiplier={1.4}>
            {message}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          label={t('puzzles.restart')}
          variant="outline"
          isCompact
          onPress={confirmRestart}
          style={styles.button}
        />
        <Button
          label={t('common.done')}
          isCompact
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.lg, borderColor: colors.pageLine, backgroundColor: colors.pageCell },
  medal: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
  button: { flexGrow: 1 },
}));
