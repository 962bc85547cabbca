import type { Circle } from '@inkfold/core/documents/circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useToastAction } from '@/hooks/data/useAction';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import {
  useMessageSchedule,
  type MessageKind,
  type QueuedMessage,
} from '@/hooks/participation/useMessageSchedule';
import { useUnsentText } from '@/hooks/participation/useUnsentText';
import { withdrawContribution } from '@/state/participation/contributionWrites';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { MessageForm, type MessageFormProps } from './MessageForm';

export type SentMessage = SentContribution & { id: string; circleId: string; text: string };

interface SentContribution {
  isPending: boolean;
  /** Set once a publication has claimed it. */
  issueId?: string | null;
  createdAt: number;
}

/** Says whether a contribution has reached the server, and which issue prints it. */
function PrintStatusPill({
  number,
  contribution: { isPending, issueId },
}: {
  number: number;
  contribution: SentContribution;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isPending && !isOnline) {
    return <Pill tone="warning" icon="cloud-off-outline" label={t('participation.waiting')} />;
  }
  if (isPending) return <Pill icon="cloud-upload-outline" label={t('participation.sending')} />;
  if (issueId) return <Pill icon="newspaper" label={t('participation.printed')} />;
  return <Pill tone="success" icon="check" label={t('participation.printsIn', { number })} />;
}

interface MessageEditorProps extends Pick<
  MessageFormProps,
  'textKey' | 'characterLimit' | 'isCompact' | 'onSend'
> {
  circle: Circle;
  kind: MessageKind;
  message: SentMessage | undefined;
  /** The user's unprinted messages of this kind, oldest first, if an issue limits them. */
  queue?: QueuedMessage[];
  /** Follows the sentence that names the issue. */
  hint?: string;
}

/** Shows the form until there is a `message`, and then the message, which stays editable until printed. */
export function MessageEditor({
  circle,
  kind,
  message,
  queue = [],
  hint,
  ...formProps
}: MessageEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const unsent = useUnsentText(formProps.textKey);
  const schedule = useMessageSchedule(circle, kind, message, queue);
  const [isEditing, setIsEditing] = useState(unsent.text !== undefined);

  async function sendText(text: string) {
    await formProps.onSend(text);
    setIsEditing(false);
  }

  function cancelEdit() {
    unsent.clearText();
    setIsEditing(false);
  }

  const withdraw = useToastAction(async (target: SentMessage) => {
    const isConfirmed = await requestConfirmation({
      title: t(`participation.${kind}.withdrawTitle`),
      message: t('participation.withdrawMessage'),
      confirmLabel: t('participation.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) await withdrawContribution(session, kind, target);
  });

  if (!message || isEditing || unsent.text !== undefined) {
    const { issueNumber: number, limitText } = schedule.unsent;
    const hints = [t('participation.secretUntil', { number }), hint, limitText];
    return (
      <MessageForm
        {...formProps}
        key={formProps.textKey}
        language={circle.language}
        label={t(`participation.${kind}.label`)}
        sendLabel={t(`participation.${kind}.send`)}
        hint={hints.filter(Boolean).join(' ')}
        savedText={message?.text}
        onSend={sendText}
        onCancel={message && cancelEdit}
      />
    );
  }
  return (
    <Column gap="xs" style={styles.message}>
      <AppText variant="prose" color="onPage" selectable>
        {message.text}
      </AppText>
      {schedule.stored.limitText && (
        <Hint icon="information-outline" text={schedule.stored.limitText} />
      )}
      <Row gap="xs" isWrapping>
        <Row style={styles.status}>
          <PrintStatusPill number={schedule.stored.issueNumber} contribution={message} />
        </Row>
        {!message.issueId && (
          <Row gap="xs" style={styles.actions}>
            <IconButton
              icon="pencil-outline"
              color="primary"
              label={t(`participation.${kind}.edit`)}
              onPress={() => setIsEditing(true)}
            />
            <IconButton
              icon="trash-can-outline"
              color="primary"
              label={t(`participation.${kind}.withdraw`)}
              onPress={() => void withdraw.run(message)}
            />
          </Row>
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: {
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  status: { maxWidth: '100%', paddingVertical: SPACING.sm },
  actions: { marginLeft: 'auto', marginRight: -SPACING.sm },
}));
