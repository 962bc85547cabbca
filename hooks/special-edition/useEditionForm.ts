import { circleNameSchema } from '@inkfold/core/contracts/circles';
import {
  createSpecialEditionContract,
  dedicationSchema,
  honoreeSchema,
  updateSpecialEditionContract,
} from '@inkfold/core/contracts/specialEditions';
import type { Circle, Occasion } from '@inkfold/core/documents/circle';
import type { Language, PaperStyleId } from '@inkfold/core/primitives';
import { getEditionDateRange } from '@inkfold/core/time/getEditionDateRange';
import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { waitForMembership } from '@/state/circles/waitForMembership';
import { uploadCirclePhoto } from '@/state/photos/uploadCirclePhoto';

import { useLanguage } from '../ui/useLanguage';
import { useNow } from '../ui/useNow';
import { useTextField } from '../ui/useTextField';

/** A photo that the server has, or one that was picked and is not uploaded yet. */
export type CoverPhoto = { key: string } | { uri: string };

interface EditionOptions {
  occasion: Occasion;
  editionDate: string | null;
  timeZone: string;
  language: Language;
  style: PaperStyleId;
  coverPhoto: CoverPhoto | null;
}

export type EditionFormState = ReturnType<typeof useEditionForm>;
export type EditionValues = NonNullable<ReturnType<EditionFormState['validateForm']>>;

const optionalNameSchema = circleNameSchema.catch('');

/** Returns the automatic title, or '' if the honoree's name makes it too long. */
function proposeName(
  t: TFunction,
  occasion: Occasion,
  honoree: string,
  language: Language,
): string {
  return optionalNameSchema.parse(
    t(`specialEdition.occasions.${occasion}.title`, { honoree, lng: language }),
  );
}

/** Returns '' for an automatic title, so that it keeps following the honoree, occasion and language. */
function getCustomName(t: TFunction, circle: Circle | null): string {
  if (circle === null) return '';
  const { name, occasion, honoree, language } = circle;
  return occasion && honoree && name === proposeName(t, occasion, honoree, language) ? '' : name;
}

/** Holds the special-edition form, filled from `circle` or empty with null. */
export function useEditionForm(circle: Circle | null) {
  const { getDeviceLocale } = useServices();
  const { t } = useTranslation();
  const now = useNow();
  const appLanguage = useLanguage();
  const honoreeField = useTextField(honoreeSchema, circle?.honoree ?? '');
  const nameField = useTextField(circleNameSchema, getCustomName(t, circle));
  const dedicationField = useTextField(dedicationSchema, circle?.dedication ?? '');
  const [isDateRequired, setIsDateRequired] = useState(false);
  const [options, setOptions] = useState<EditionOptions>(() => ({
    occasion: circle?.occasion ?? 'birthday',
    editionDate: circle?.editionDate ?? null,
    timeZone: circle?.timeZone ?? getDeviceLocale().timeZone,
    language: circle?.language ?? appLanguage,
    style: circle?.style ?? 'celebration',
    coverPhoto: circle?.coverPhoto ?? null,
  }));
  const inputJson = JSON.stringify([
    honoreeField.text,
    nameField.text,
    dedicationField.text,
    options,
  ]);
  const [initialInputJson] = useState(inputJson);

  const { occasion, editionDate, timeZone, language } = options;
  const dateRange = getEditionDateRange(now, timeZone);
  const isDatePassed = editionDate !== null && editionDate < dateRange.minimumDate;
  const honoreeText =
    honoreeField.text.trim() || t(`specialEdition.occasions.${occasion}.honoreeExample`);
  const proposedName = proposeName(t, occasion, honoreeText, language);
  const isNameProposed = nameField.text.trim() === '' && proposedName !== '';

  function getDateValidationError(): string | undefined {
    if (isDatePassed) return t('errors.editionDatePassed');
    return editionDate === null ? t('specialEdition.form.dateMissing') : undefined;
  }

  /** Shows each field's error, and returns the parsed values or null. */
  function validateForm() {
    const honoree = honoreeField.validate();
    const name = isNameProposed ? proposedName : nameField.validate();
    const dedication = dedicationField.validate();
    setIsDateRequired(true);
    if (honoree === null || name === null || dedication === null) return null;
    if (editionDate === null || isDatePassed) return null;
    return { ...options, editionDate, honoree, name, dedication };
  }

  return {
    honoreeField,
    nameField,
    dedicationField,
    options,
    updateOptions: (changes: Partial<EditionOptions>) =>
      setOptions((current) => ({ ...current, ...changes })),
    dateRange,
    dateError: isDateRequired || isDatePassed ? getDateValidationError() : undefined,
    /** Says why `validateForm` fails, for a field that may be scrolled out of view. */
    errorSummary: getDateValidationError() ?? t('specialEdition.form.invalid'),
    proposedName,
    isNameProposed,
    title: isNameProposed ? proposedName : nameField.text.trim(),
    hasChanges: inputJson !== initialInputJson,
    validateForm,
  };
}

/** Saves the edition `existingCircleId`, or a new one. Repeating `saveEdition` after a failure is safe. */
export function useSaveEdition(existingCircleId: string | undefined) {
  const services = useServices();
  const session = useSession();
  const [circleId] = useState(() => existingCircleId ?? randomUUID());
  const [isCreated, setIsCreated] = useState(existingCircleId !== undefined);
  const attemptCount = useRef(0);

  async function resolveCoverKey(photo: CoverPhoto | null): Promise<string | null> {
    if (photo === null || 'key' in photo) return photo?.key ?? null;
    const upload = { userId: session.userId, circleId, uri: photo.uri };
    return (await uploadCirclePhoto(services, upload)).key;
  }

  async function saveEdition({ coverPhoto, ...fields }: EditionValues): Promise<void> {
    attemptCount.current += 1;
    if (!isCreated) {
      await services.backend.call(createSpecialEditionContract, { circleId, ...fields });
      await waitForMembership(session, circleId);
      setIsCreated(true);
      // An earlier attempt may have created the edition with other fields, and timed out.
      if (coverPhoto === null && attemptCount.current === 1) return;
    }
    const coverPhotoKey = await resolveCoverKey(coverPhoto);
    await services.backend.call(updateSpecialEditionContract, {
      circleId,
      ...fields,
      coverPhotoKey,
    });
  }

  return { circleId, isCreated, saveEdition };
}
