import { normalizeText } from '@inkfold/core/composition/normalizeText';
import { LIMITS } from '@inkfold/core/limits';
import type { PrintedItem } from '@inkfold/core/participation/findPrintedItem';
import { getRemovalTarget } from '@inkfold/core/removal/getRemovalTarget';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v4';

import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/context/SessionContext';
import { useIsOnlyEditor } from '@/hooks/circles/useIsOnlyEditor';
import { useAction } from '@/hooks/data/useAction';
import { useUnsentText, useUnsentTextField } from '@/hooks/participation/useUnsentText';
import { getUnsentTextKey } from '@/state/participation/unsentTextStore';
import { showToast } from '@/state/ui/toastStore';

const SUGGESTED_REASONS = ['hurtful', 'private', 'unsuitable', 'untrue'] as const;

const reasonSchema = z.string().overwrite(normalizeText).max(LIMITS.reportReasonLength);

interface ReportFormProps {
  circleId: string;
  issueId: string;
  item: PrintedItem;
  onSent(): void;
}

export function ReportForm({ circleId, issueId, item, onSent }: ReportFormProps) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const textKey = getUnsentTextKey(circleId, 'report', item.type, item.id);
  const field = useUnsentTextField(textKey, reasonSchema);
  const { clearText } = useUnsentText(textKey);

  const isByOnlyEditor = useIsOnlyEditor(circleId, item.authorId);
  const [isOperatorSelected, setIsOperatorSelected] = useState(false);
  const isForOperator = isByOnlyEditor || isOperatorSelected;

  const send = useAction(async () => {
    const reason = field.validate();
    if (reason === null) return;
    const request = { circleId, issueId, ...getRemovalTarget(item), reason, isForOperator };
    await outbox.callFunction('reportItem', request);
    clearText();
    onSent();
    showToast(t('participation.report.sent'));
  });

  return (
    <Column>
      <AppText color="muted">
        {isByOnlyEditor
          ? t('participation.report.onlyEditor', { name: item.authorName })
          : t('participation.report.explanation')}
      </AppText>
      <Row gap="sm" isWrapping>
        {SUGGESTED_REASONS.map((reason) => t(`participation.report.reasons.${reason}`))
          .filter((label) => !field.text.includes(label))
          .map((label) => (
            <Chip
              key={label}
              icon="plus"
              label={label}
              onPress={() => field.setText(`${field.text.trimEnd()} ${label}.`.trimStart())}
            />
          ))}
      </Row>
      <TextField
        {...field.inputProps}
        label={t('participation.report.label')}
        multiline
        characterLimit={LIMITS.reportReasonLength}
      />
      {!isByOnlyEditor && (
        <SwitchRow
          title={t('participation.report.operator')}
          subtitle={t('participation.report.operatorHint')}
          value={isOperatorSelected}
          onChange={setIsOperatorSelected}
        />
      )}
      <ErrorBanner error={send.error} />
      <Button label={t('participation.report.send')} variant="danger" onPress={send.run} />
    </Column>
  );
}
