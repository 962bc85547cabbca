import type { LegalDocument } from '@inkfold/core/legal/legalTexts';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import type { IconName } from '@/constants/IconName';
import { useServices } from '@/context/ServicesContext';
import { useToastAction } from '@/hooks/data/useAction';

import { AppBar } from '../ui/AppBar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { LegalCard } from './LegalCard';

interface LegalScreenProps<Topic extends string> {
  document: LegalDocument<Topic>;
  icon: IconName;
  topicIcons: Record<NoInfer<Topic>, IconName>;
  footer?: ReactNode;
}

export function LegalScreen<Topic extends string>({
  document: { title, headline, intro, topics, operator },
  icon,
  topicIcons,
  footer,
}: LegalScreenProps<Topic>) {
  const { name, postalAddress, email } = useServices().operator;
  const writeEmail = useToastAction(() => openURL(`mailto:${email}`));
  const topicKeys = Object.keys(topics) as Topic[];
  return (
    <Screen header={<AppBar title={title} />} footer={footer}>
      <EmptyState icon={icon} title={headline} message={intro} />
      {topicKeys.map((key) => (
        <LegalCard key={key} icon={topicIcons[key]} {...topics[key]} />
      ))}
      <LegalCard icon="domain" title={operator.title} text={operator.text}>
        <AppText variant="strong" selectable>
          {[name, postalAddress, email].join('\n')}
        </AppText>
        <Button
          label={operator.contact}
          icon="email-outline"
          variant="outline"
          onPress={() => void writeEmail.run()}
        />
      </LegalCard>
    </Screen>
  );
}
