import type { Circle } from '@inkfold/core/documents/circle';
import { ENTITLEMENTS, getEntitlements, isStyleAllowed } from '@inkfold/core/plans/entitlements';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/data/useAction';
import { useEditionForm, useSaveEdition } from '@/hooks/special-edition/useEditionForm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { LANGUAGE_OPTIONS } from '@/locales/languageOptions';
import { showToast } from '@/state/ui/toastStore';

import { StylePicker } from '../circles/StylePicker';
import { AppBar } from '../ui/AppBar';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Screen } from '../ui/Screen';
import { RowGroup, Section } from '../ui/Section';
import { EditionCoverCard } from './EditionCoverCard';
import { EditionScheduleFields } from './EditionScheduleFields';
import { EditionTextFields } from './EditionTextFields';

const NEW_EDITION_PLAN = { kind: 'friends', planTier: 'free', isSpecialEdition: true } as const;

/** Edits `circle`, or creates a special edition with null. */
export function EditionForm({ circle }: { circle: Circle | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selection } = useSession();
  const form = useEditionForm(circle);
  const { circleId, isCreated, saveEdition } = useSaveEdition(circle?.id);
  const [isUpdated, setIsUpdated] = useState(false);
  const plan = circle ?? NEW_EDITION_PLAN;
  const { memberLimit, photoRetentionDays } = getEntitlements(plan);

  useDiscardGuard(form.hasChanges && !isUpdated);
  // Leaves one render after the save, when the guard is off.
  useEffect(() => {
    if (isUpdated) navigation.goBack();
  }, [isUpdated, navigation]);

  const saving = useAction(async () => {
    const values = form.validateForm();
    if (!values) return showToast(form.errorSummary);
    await saveEdition(values);
    if (circle) {
      showToast(t('specialEdition.form.saved'));
      setIsUpdated(true);
    } else {
      selection.setState({ circleId });
      navigation.dispatch(StackActions.replace('Invite', { circleId }));
    }
  });

  function explainLockedStyle() {
    if (circle) navigation.navigate('Plans', { circleId });
    else showToast(t('specialEdition.form.paidStyleNote'));
  }

  return (
    <Screen
      header={<AppBar title={t('specialEdition.title')} />}
      footer={
        <>
          {!circle && isCreated && Boolean(saving.error) && (
            <Banner message={t('specialEdition.form.partlySaved')} />
          )}
          <ErrorBanner error={saving.error} />
          <Button
            label={t(circle ? 'common.save' : 'specialEdition.form.create')}
            isLoading={saving.isPending}
            onPress={saving.run}
          />
        </>
      }
    >
      <EditionCoverCard circleId={circleId} form={form} />
      <EditionTextFields form={form} />
      <EditionScheduleFields form={form} />
      <Banner
        icon="account-group-outline"
        message={t(`specialEdition.form.${plan.planTier === 'free' ? 'freeLimit' : 'paidLimit'}`, {
          guestLimit: memberLimit,
          dayCount: photoRetentionDays,
          paidGuestLimit: ENTITLEMENTS.special.memberLimit,
        })}
      />
      <RowGroup>
        <ChoiceRow
          title={t('specialEdition.form.language')}
          icon="translate"
          value={form.options.language}
          options={LANGUAGE_OPTIONS}
          onChange={(language) => form.updateOptions({ language })}
        />
      </RowGroup>
      <Section title={t('circles.form.style')}>
        <StylePicker
          title={form.title}
          value={form.options.style}
          isAllowed={(styleId) => isStyleAllowed(plan, styleId)}
          onChange={(style) => form.updateOptions({ style })}
          onLockedPress={explainLockedStyle}
        />
      </Section>
    </Screen>
  );
}
