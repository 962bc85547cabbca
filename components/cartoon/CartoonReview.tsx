import type { Circle } from '@inkfold/core/documents/circle';
import { postContentSchema } from '@inkfold/core/documents/post';
import { isSensitivePost } from '@inkfold/core/posts/seriousNews';
import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DelayedActions } from '@/components/ui/DelayedActions';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useCorrectionNote } from '@/hooks/cartoon/useCartoonDraft';
import { useAction } from '@/hooks/data/useAction';
import { useBackHandler } from '@/hooks/ui/useBackHandler';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useTextField, type TextFieldState } from '@/hooks/ui/useTextField';
import {
  getCartoonKind,
  isCartoonUnfinished,
  type CartoonDraft,
} from '@/state/cartoon/CartoonDraft';
import { showToast } from '@/state/ui/toastStore';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { PanelImage } from './PanelImage';

const MAX_CAPTION_LENGTH = 200;

interface CartoonReviewProps {
  circle: Circle;
  draft: CartoonDraft;
  onEdit(): void;
}

/** The panels as they will print, with the title and the caption. */
export function CartoonReview({ circle, draft, onEdit }: CartoonReviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [{ panels, ...initialText }] = useState(draft.store.getState);
  const correctionNote = useCorrectionNote(draft);
  const isUnfinished = useStore(draft.store, isCartoonUnfinished);
  const headline = useTextField(
    postContentSchema.shape.headline.trim().min(1),
    initialText.headline,
  );
  const caption = useTextField(
    postContentSchema.shape.body.max(MAX_CAPTION_LENGTH),
    initialText.caption,
  );
  const kind = getCartoonKind(panels);

  const submit = useAction(async () => {
    await draft.submit();
    const isSensitive = isSensitivePost({ kind, headline: headline.text, body: caption.text });
    if (!isSensitive) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast(t(`cartoon.review.submitted.${kind}`));
    if (navigation.isFocused()) navigation.goBack();
    else onEdit();
  });
  useBackHandler(!submit.isPending, onEdit);

  function getInputProps(name: 'headline' | 'caption', field: TextFieldState) {
    return {
      ...field.inputProps,
      label: t(`cartoon.review.${name}`),
      editable: !submit.isPending,
      onChangeText(text: string) {
        field.setText(text);
        draft.setText(name, text);
      },
    };
  }

  function submitIfValid() {
    if (![headline.validate(), caption.validate()].includes(null)) void submit.run();
  }

  return (
    <Screen
      header={<AppBar title={t('cartoon.review.title')} leading="close" />}
      footer={
        <DelayedActions>
          <ErrorBanner error={submit.error} />
          <Row gap="sm" isWrapping>
            <Button
              label={t('cartoon.review.edit')}
              variant="outline"
              isDisabled={submit.isPending}
              style={styles.edit}
              onPress={onEdit}
            />
            <Button
              label={t('cartoon.review.submit')}
              isLoading={submit.isPending}
              style={styles.submit}
              onPress={submitIfValid}
            />
          </Row>
        </DelayedActions>
      }
    >
      {isUnfinished && correctionNote && <Banner tone="warning" message={correctionNote} />}
      <TextField {...getInputProps('headline', headline)} />
      <Column gap="sm" style={styles.paper}>
        <AppText variant="overline" color="onSheetMuted">
          {t(`cartoon.title.${kind}`, { context: getIntervalContext(circle) })}
        </AppText>
        {headline.text !== '' && (
          <AppText variant="title" color="onSheet">
            {headline.text}
          </AppText>
        )}
        <Row gap="sm" isWrapping style={styles.panels}>
          {panels.map((panel, index) => (
            <PanelImage
              key={panel.id}
              draft={draft}
              panel={panel}
              label={`${t('cartoon.panelDrawing', { number: index + 1 })} ${panel.speech}`}
              style={{ width: kind === 'comic' ? '48%' : '100%' }}
            />
          ))}
        </Row>
        {caption.text !== '' && (
          <AppText variant="quote" color="onSheet" isCentered>
            {caption.text}
          </AppText>
        )}
      </Column>
      <TextField {...getInputProps('caption', caption)} />
      {circle.openIssue && (
        <Hint
          icon="lock-outline"
          text={t('cartoon.review.secret', {
            time: formatter.formatPublishTime(circle.openIssue.publishAt, circle.timeZone),
          })}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    padding: SPACING.lg,
    borderRadius: RADIUS.xs,
    backgroundColor: colors.sheet,
    boxShadow: SHADOWS.paper,
  },
  panels: { justifyContent: 'center' },
  edit: { flexGrow: 1 },
  submit: { flexGrow: 3 },
}));
