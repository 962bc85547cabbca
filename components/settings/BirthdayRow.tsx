import { hasYear } from '@inkfold/core/calendar/yearlyDates';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateUser } from '@/hooks/account/useUser';
import { useAction } from '@/hooks/data/useAction';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';

import { YearlyDateFields } from '../participation/YearlyDateFields';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SheetRow } from '../ui/SheetRow';

function BirthdayForm({ birthday, onDone }: { birthday: string | null; onDone(): void }) {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const today = dayjs(useNow()).format('YYYY-MM-DD');
  const [date, setDate] = useState(birthday);
  const saveBirthday = (nextBirthday: string | null) =>
    updateUser({ birthday: nextBirthday }).then(onDone);
  const save = useAction(() => saveBirthday(date));
  const removal = useAction(() => saveBirthday(null));
  return (
    <>
      <YearlyDateFields
        title={t('participation.events.dateLabels.birthday')}
        today={today}
        initialDate={birthday}
        onChange={setDate}
      />
      <ErrorBanner error={save.error ?? removal.error} />
      <Button
        label={t('common.save')}
        isDisabled={date === null}
        isLoading={save.isPending}
        onPress={save.run}
      />
      {birthday && (
        <Button
          label={t('settings.birthday.remove')}
          variant="plainDanger"
          isCompact
          isLoading={removal.isPending}
          onPress={removal.run}
        />
      )}
    </>
  );
}

export function BirthdayRow({ birthday }: { birthday: string | null }) {
  const { t } = useTranslation();
  const { formatDate, formatDayMonth } = useFormatter();
  const label = birthday && (hasYear(birthday) ? formatDate : formatDayMonth)(birthday);
  return (
    <SheetRow
      title={t('settings.birthday.title')}
      subtitle={label ?? t('common.choose')}
      icon="cake-variant-outline"
    >
      {(closeSheet) => <BirthdayForm birthday={birthday} onDone={closeSheet} />}
    </SheetRow>
  );
}
