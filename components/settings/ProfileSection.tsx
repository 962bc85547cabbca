import { displayNameSchema, updateDisplayNameContract } from '@inkfold/core/contracts/auth';
import type { User } from '@inkfold/core/documents/user';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';

import { PortraitRow } from '../portraits/PortraitRow';
import { Hint } from '../ui/Hint';
import { RowGroup, Section } from '../ui/Section';
import { TextRow } from '../ui/TextRow';
import { BirthdayRow } from './BirthdayRow';

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const { backend } = useServices();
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
        <PortraitRow />
        <BirthdayRow birthday={user.birthday} />
      </RowGroup>
      <Hint icon="lock-outline" text={t('settings.birthday.hint')} />
    </Section>
  );
}
