import { LIMITS } from '@inkfold/core/limits';
import { getOptionValidationError } from '@inkfold/core/participation/getOptionValidationError';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

interface PollOptionFieldsProps {
  options: string[];
  /** Until then, only an option that is too long shows an error. */
  hasSubmitted: boolean;
  onChange(options: string[]): void;
}

export function PollOptionFields({ options, hasSubmitted, onChange }: PollOptionFieldsProps) {
  const { t } = useTranslation();

  function getError(index: number): string | undefined {
    const validationError = getOptionValidationError(options, index);
    if (validationError === 'tooLong')
      return t('common.tooLong', { limit: LIMITS.pollOptionLength });
    if (!validationError || !hasSubmitted) return undefined;
    return t(
      validationError === 'empty' ? 'common.required' : 'participation.setup.duplicateOption',
    );
  }

  return (
    <>
      {options.map((option, index) => (
        <TextField
          key={index}
          label={t('participation.setup.option', { number: index + 1 })}
          value={option}
          error={getError(index)}
          onChangeText={(text) =>
            onChange(options.map((other, otherIndex) => (otherIndex === index ? text : other)))
          }
          trailing={
            options.length > LIMITS.minPollOptionCount && (
              <IconButton
                icon="close"
                color="muted"
                label={t('participation.setup.removeOption', { number: index + 1 })}
                onPress={() =>
                  onChange(options.filter((_other, otherIndex) => otherIndex !== index))
                }
              />
            )
          }
        />
      ))}
      {options.length < LIMITS.maxPollOptionCount && (
        <Button
          label={t('participation.setup.addOption')}
          icon="plus"
          variant="outline"
          isCompact
          onPress={() => onChange([...options, ''])}
        />
      )}
    </>
  );
}
