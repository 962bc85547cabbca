import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod/v4';

import { LIMITS } from '../limits';

interface KindFieldDefinition {
  /** Selects the composer's input and the normalization before printing. */
  format: 'line' | 'text' | 'dateTime' | 'venue';
  maxLength: number;
  /** The validation error while the field is empty. Null if the field is optional. */
  missingError: string | null;
}

/** The text fields that only some post kinds use. An unused field is the empty string. */
export const KIND_FIELDS = {
  recipientName: {
    format: 'line',
    maxLength: LIMITS.displayNameLength,
    missingError: 'recipientMissing',
  },
  /** `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` in the circle's time zone. */
  eventTime: { format: 'dateTime', maxLength: 16, missingError: 'eventDateMissing' },
  /** One ingredient a line. */
  ingredients: { format: 'text', maxLength: LIMITS.ingredientsLength, missingError: null },
  opponent: { format: 'line', maxLength: LIMITS.opponentLength, missingError: 'opponentMissing' },
  /** `home` or `away`. Empty on neutral ground. */
  venue: { format: 'venue', maxLength: 4, missingError: null },
  /** Free text, such as `3`, `187/6` or `6-4 3-6 7-5`. */
  ownScore: { format: 'line', maxLength: LIMITS.scoreLength, missingError: 'scoreMissing' },
  opponentScore: { format: 'line', maxLength: LIMITS.scoreLength, missingError: 'scoreMissing' },
} as const satisfies Record<string, KindFieldDefinition>;

export type KindField = keyof typeof KIND_FIELDS;

export function mapKindFields<Value>(getValue: (name: KindField) => Value) {
  return mapValues(KIND_FIELDS, (_definition, name) => getValue(name));
}

/** Has no length limits. Data stored before a field existed parses with the field empty. */
export const kindFieldsSchema = z.object(mapKindFields(() => z.string().default('')));

export const KIND_FIELD_NAMES = kindFieldsSchema.keyof().options;

/** Returns the values of the fields that hold typed text, as opposed to a picked value. */
export function listKindTexts(values: Record<KindField, string>): string[] {
  return KIND_FIELD_NAMES.filter((name) => ['line', 'text'].includes(KIND_FIELDS[name].format)).map(
    (name) => values[name],
  );
}
