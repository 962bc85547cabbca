import type { EmailReader, ReaderStatus } from '@inkfold/core/contracts/emailReaders';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import type { Tone } from '@/constants/tones';

import { Pill } from '../ui/Pill';

const APPEARANCES: Record<ReaderStatus, { tone: Tone; icon: IconName }> = {
  unconfirmed: { tone: 'warning', icon: 'clock-outline' },
  paused: { tone: 'warning', icon: 'pause' },
  confirmed: { tone: 'success', icon: 'check' },
  sending: { tone: 'neutral', icon: 'clock-outline' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function getStatusLabel(t: TFunction, { status, issueNumber }: EmailReader): string {
  return t(`emailReaders.statuses.${status}`, { issueNumber });
}

export function ReaderStatusPill({ reader }: { reader: EmailReader }) {
  const { t } = useTranslation();
  return <Pill label={getStatusLabel(t, reader)} {...APPEARANCES[reader.status]} />;
}
