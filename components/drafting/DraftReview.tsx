import { postContentSchema } from '@inkfold/core/documents/post';
import type { ArticleText } from '@inkfold/core/drafting/parseAiDraft';
import { LIMITS } from '@inkfold/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useTextField } from '@/hooks/ui/useTextField';

interface DraftReviewProps {
  notes: ArticleText;
  aiDraft: ArticleText;
  onEdit(text: ArticleText): void;
  onAccept(text: ArticleText): void;
  onDiscard(): void;
}

/** The notes and the draft: in two columns where the width allows, else one above the other. */
export function DraftReview({ notes, aiDraft, onEdit, onAccept, onDiscard }: DraftReviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const [isEditing, setIsEditing] = useState(false);
  const headline = useTextField(postContentSchema.shape.headline, aiDraft.headline);
  const body = useTextField(postContentSchema.shape.body.trim().min(1), aiDraft.body);

  function editText(change: Partial<ArticleText>) {
    const text = { ...aiDraft, ...change };
    headline.setText(text.headline);
    body.setText(text.body);
    onEdit(text);
  }

  function acceptText() {
    const validHeadline = headline.validate();
    const validBody = body.validate();
    if (validHeadline === null || validBody === null) return setIsEditing(true);
    onAccept({ headline: validHeadline, body: validBody });
  }

  return (
    <>
      <View style={[styles.comparison, isWide && styles.columns]}>
        <Column gap="xs" style={[styles.pane, styles.notes, isWide && styles.column]}>
          <AppText variant="overline" color="muted" role="heading">
            {t('device.drafting.yourNotes')}
          </AppText>
          {notes.headline !== '' && <AppText variant="label">{notes.headline}</AppText>}
          <AppText variant="small">{notes.body}</AppText>
        </Column>
        <Column gap="sm" style={[styles.pane, styles.aiDraft, isWide && styles.column]}>
          <Pill icon="creation-outline" tone="warning" label={t('device.drafting.suggestion')} />
          {isEditing ? (
            <>
              <TextField
                label={t('device.drafting.headline')}
                {...headline.inputProps}
                onChangeText={(text) => editText({ headline: text })}
              />
              <TextField
                label={t('device.drafting.body')}
                multiline
                characterLimit={LIMITS.bodyLength}
                style={styles.bodyInput}
                {...body.inputProps}
                onChangeText={(text) => editText({ body: text })}
              />
            </>
          ) : (
            <>
              <AppText variant="heading" color="onPage">
                {aiDraft.headline}
              </AppText>
              <AppText variant="prose" color="onPage">
                {aiDraft.body}
              </AppText>
            </>
          )}
        </Column>
      </View>
      <Hint icon="eye-check-outline" text={t('device.drafting.checkFacts')} />
      <Column gap="sm">
        <Button label={t('device.drafting.accept')} icon="check" onPress={acceptText} />
        <Row gap="sm" isWrapping>
          {!isEditing && (
            <Button
              label={t('device.drafting.edit')}
              icon="pencil-outline"
              variant="outline"
              style={styles.action}
              onPress={() => setIsEditing(true)}
            />
          )}
          <Button
            label={t('device.drafting.discard')}
            variant="outline"
            style={styles.action}
            onPress={onDiscard}
          />
        </Row>
      </Column>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  comparison: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  pane: { padding: SPACING.lg, borderRadius: RADIUS.control },
  notes: { backgroundColor: colors.background },
  aiDraft: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.border },
  bodyInput: { minHeight: 180 },
  action: { flexGrow: 1 },
}));
