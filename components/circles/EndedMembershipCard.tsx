import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useFormerCircleWork } from '@/hooks/circles/useFormerCircleWork';
import type { MembershipNotice } from '@/state/circles/MembershipNotices';
import { getDraftText } from '@/state/drafts/Draft';

import { FormerWorkCards } from '../newsroom/FormerCircleWork';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { SuggestionCard } from '../ui/SuggestionCard';

/** Names no cause, because the phone cannot tell a removal from leaving on another phone or a deleted circle. */
export function EndedMembershipCard({ circleId, circleName }: MembershipNotice) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membershipNotices } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const work = useFormerCircleWork(circleId);
  const hasKeptText =
    work.drafts.some(getDraftText) ||
    work.entries.some(({ text }) => text) ||
    work.textKeys.length > 0;

  function openOwnWork() {
    if (hasKeptText) setIsSheetOpen(true);
    else navigation.navigate('DataExport', {});
  }

  return (
    <>
      <SuggestionCard
        picture={<Icon name="exit-to-app" size={36} color="primary" />}
        title={t('circles.ended.title', { name: circleName })}
        message={t(hasKeptText ? 'circles.ended.messageWithText' : 'circles.ended.message')}
        acceptLabel={t(hasKeptText ? 'circles.ended.showText' : 'dataExport.account.title')}
        dismissLabel={t('newsroom.dismiss')}
        onAccept={openOwnWork}
        onDismiss={() => membershipNotices.removeNotices([circleId])}
      />
      <Sheet
        isOpen={isSheetOpen && hasKeptText}
        onClose={() => setIsSheetOpen(false)}
        title={circleName}
      >
        <FormerWorkCards {...work} />
      </Sheet>
    </>
  );
}
