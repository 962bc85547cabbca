import { displayNameSchema, updateDisplayNameContract } from '@inkfold/core/contracts/auth';
import type { User } from '@inkfold/core/documents/user';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useUpdateUser } from '@/hooks/account/useUser';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';
import { useNow } from '@/hooks/ui/useNow';

import { DateRow } from '../ui/DateTimeRow';
import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';
import { TextRow } from '../ui/TextRow';

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const updateUser = useUpdateUser();
  const today = dayjs(useNow()).format('YYYY-MM-DD');
  const [selectedBirthday, selectBirthday] = useOptimisticValue(user.birthday, (birthday) =>
    updateUser({ birthday }),
  );
  return (
    <Section title={t('settings.sections.profile')}>
      <RowGroup>
        <TextRow
          title={t('settings.name.title')}
          hint={t('settings.name.hint')}
          icon="account-outline"
          value={user.displayName}
          schema={displayNameSchema}
          saveText={(displayName) => backend.call(updateDisplayNameContract, { displayName })}
        />
        <DateRow
          title={t('settings.birthday.title')}
          icon="cake-variant-outline"
          date={selectedBirthday}
          maximumDate={today}
          onChange={selectBirthday}
        />
        {selectedBirthday && (
          <ListRow
            title={t('settings.birthday.remove')}
            icon="calendar-remove-outline"
            trailing={null}
            onPress={() => selectBirthday(null)}
          />
        )}
      </RowGroup>
      <Hint icon="lock-outline" text={t('settings.birthday.hint')} />
    </Section>
  );
}
