import { PANEL_COUNTS } from '@inkfold/core/contracts/media';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/ThemeContext';
import type { CartoonDraft, Panel } from '@/state/cartoon/CartoonDraft';

import { PanelImage } from './PanelImage';

const TILE_SIZE = 66;

interface PanelStripProps {
  draft: CartoonDraft;
  panels: Panel[];
  selectedId: string;
  isAdding: boolean;
  onSelect(panelId: string): void;
  onAdd(): void;
}

export function PanelStrip({
  draft,
  panels,
  selectedId,
  isAdding,
  onSelect,
  onAdd,
}: PanelStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="sm">
      {panels.map((panel, index) => (
        <Touchable
          key={panel.id}
          role="radio"
          aria-checked={panel.id === selectedId}
          label={t('cartoon.panel', { number: index + 1 })}
          style={[styles.tile, panel.id === selectedId && styles.selected]}
          onPress={() => onSelect(panel.id)}
        >
          <PanelImage draft={draft} panel={panel} style={styles.thumbnail} />
        </Touchable>
      ))}
      {panels.length < PANEL_COUNTS.comic.max && (
        <Touchable
          label={t('cartoon.addPanel')}
          disabled={isAdding}
          style={[styles.tile, styles.addTile]}
          onPress={onAdd}
        >
          {isAdding ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="image-plus" color="primary" />
          )}
        </Touchable>
      )}
      {panels.length === 1 && (
        <AppText variant="small" color="muted">
          {t('cartoon.comicHint')}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  selected: { backgroundColor: colors.accent },
  thumbnail: { width: TILE_SIZE - 8 },
  addTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
}));
