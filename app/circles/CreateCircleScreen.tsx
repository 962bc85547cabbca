import { circleNameSchema, createCircleContract } from '@inkfold/core/contracts/circles';
import { circleKindSchema, type CircleKind } from '@inkfold/core/documents/circle';
import { ENTITLEMENTS, getDefaultStyle, isStyleAllowed } from '@inkfold/core/plans/entitlements';
import type { PaperStyleId } from '@inkfold/core/primitives';
import { getNextPublishTime, type WeeklyTime } from '@inkfold/core/time/schedule';
import { getLocalTime } from '@inkfold/core/time/zonedTime';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScheduleFields } from '@/components/circles/ScheduleFields';
import { StylePicker } from '@/components/circles/StylePicker';
import { AppBar } from '@/components/ui/AppBar';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { IconName } from '@/constants/IconName';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/data/useAction';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useNow } from '@/hooks/ui/useNow';
import { useTextField } from '@/hooks/ui/useTextField';
import { getZoneCity } from '@/locales/createFormatter';
import { waitForMembership } from '@/state/circles/waitForMembership';
import { showToast } from '@/state/ui/toastStore';

const KIND_ICONS: Record<CircleKind, IconName> = {
  family: 'home-heart',
  friends: 'account-heart-outline',
  club: 'trophy-outline',
  company: 'briefcase-outline',
};

/** Names the date in the paper's time zone, and the user's own time where that differs. */
function FirstIssueHint({ schedule }: { schedule: WeeklyTime }) {
  const { t } = useTranslation();
  const { getDeviceLocale } = useServices();
  const { formatDate, formatWeekday, formatClockTime } = useFormatter();
  const now = useNow();
  const publishAt = useMemo(() => getNextPublishTime(schedule, now), [schedule, now]);

  function formatLocalTime(timeZone: string) {
    const { date, weekday, hour, minute } = getLocalTime(publishAt, timeZone);
    const time = formatClockTime(hour, minute);
    return { date: formatDate(date), weekday: formatWeekday(weekday), time };
  }

  const paper = formatLocalTime(schedule.timeZone);
  const own = formatLocalTime(getDeviceLocale().timeZone);
  const text =
    paper.date === own.date && paper.time === own.time
      ? t('circles.form.firstIssue', { date: paper.date })
      : t('circles.form.firstIssueInZone', {
          date: paper.date,
          city: getZoneCity(schedule.timeZone),
          ownWeekday: own.weekday,
          ownTime: own.time,
        });
  return <Hint icon="newspaper-variant-outline" text={text} />;
}

export function CreateCircleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend, getDeviceLocale } = useServices();
  const session = useSession();
  const language = useLanguage();
  // Chosen once, so that a retry after a timeout creates no second circle.
  const [circleId] = useState(randomUUID);
  const attemptCount = useRef(0);
  const nameField = useTextField(circleNameSchema);
  const [kind, setKind] = useState<CircleKind>('family');
  const [schedule, setSchedule] = useState<WeeklyTime>(() => ({
    publishWeekday: 0,
    publishHour: 9,
    timeZone: getDeviceLocale().timeZone,
  }));
  const [chosenStyle, setChosenStyle] = useState<PaperStyleId | null>(null);
  useDiscardGuard(nameField.text.trim() !== '');

  const plan = { kind, planTier: 'free', isSpecialEdition: false } as const;
  const style =
    chosenStyle && isStyleAllowed(plan, chosenStyle) ? chosenStyle : getDefaultStyle(plan);

  const creation = useAction(async () => {
    const name = nameField.validate();
    if (name === null) return showToast(t('circles.form.nameInvalid'));
    const { regionCode } = getDeviceLocale();
    const countries = regionCode?.length === 2 ? [regionCode] : [];
    await backend.call(createCircleContract, {
      circleId,
      attemptNumber: attemptCount.current++,
      name,
      kind,
      style,
      language,
      countries,
      ...schedule,
    });
    await waitForMembership(session, circleId);
    session.selection.setState({ circleId });
    navigation.dispatch(StackActions.replace('Invite', { circleId }));
  });

  return (
    <Screen
      header={<AppBar title={t('circles.create')} />}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button
            label={t('circles.form.submit')}
            isLoading={creation.isPending}
            onPress={creation.run}
          />
        </>
      }
    >
      <TextField
        {...nameField.inputProps}
        label={t('circles.form.name')}
        placeholder={t('circles.form.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Section title={t('circles.form.kind')}>
        <Row gap="sm" role="radiogroup" isWrapping>
          {circleKindSchema.options.map((option) => (
            <Chip
              key={option}
              label={t(`common.kinds.${option}`)}
              icon={KIND_ICONS[option]}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('circles.form.schedule')}>
        <ScheduleFields value={schedule} onChange={setSchedule} />
        <FirstIssueHint schedule={schedule} />
      </Section>
      <Section title={t('circles.form.style')}>
        <StylePicker
          title={nameField.text}
          value={style}
          isAllowed={(styleId) => isStyleAllowed(plan, styleId)}
          onChange={setChosenStyle}
          onLockedPress={() => showToast(t('circles.form.paidStyleNote'))}
        />
      </Section>
      <Banner
        message={t('circles.form.freePlan', {
          memberLimit: ENTITLEMENTS.free.memberLimit,
          dayCount: ENTITLEMENTS.free.photoRetentionDays,
        })}
      />
    </Screen>
  );
}
