import { z } from 'zod/v4';

/** A document id: safe as one segment of a Firestore path or a media key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,199}$/);

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** A `Date`. Without `toFixed`, the SDK's `UpdateData` type would also accept a number for it. */
type StoredInstant = Date & { toFixed?: never };

/**
 * Epoch milliseconds. Parses a Firestore Timestamp, and the number that the phone persists. Its input
 * type is `Date`, which the server passes to Firestore in updates and filters.
 */
export const instantSchema = z.preprocess(
  (value: StoredInstant) => (isTimestamp(value) ? value.toMillis() : value),
  z.number(),
);

export const languageSchema = z.enum(['en', 'de']);
export type Language = z.infer<typeof languageSchema>;

export const paperSizeSchema = z.enum(['a4', 'letter']);
export type PaperSize = z.infer<typeof paperSizeSchema>;

export const paperStyleIdSchema = z.enum([
  'classic',
  'largePrint',
  'sport',
  'business',
  'celebration',
  'magazine',
]);
export type PaperStyleId = z.infer<typeof paperStyleIdSchema>;

/** A colour as people copy it, such as ` 0b6b3a` or `#06c`. Parses to `#RRGGBB` in upper case. */
export const hexColorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#?(?:[0-9A-F]{3}){1,2}$/)
  .overwrite((text) => {
    const digits = text.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

/** A stored photo. `width` and `height` are the pixel size of its largest rendition. */
export const photoSchema = z.object({
  key: idSchema,
  width: z.number().positive(),
  height: z.number().positive(),
});
export type Photo = z.infer<typeof photoSchema>;

/** Any text, without its lone surrogates: Firestore rejects a string that has one. */
export const textSchema = z.string().overwrite((text) => text.replace(/\p{Cs}/gu, ''));

/** Neither a space, a format or filler character, a lone combining mark nor the blank Braille cell. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;

/** Single-line text: NFC, trimmed, with each whitespace or control run as one space. Invisible text is empty. */
export function createOptionalLineSchema(maxLength: number) {
  return textSchema
    .overwrite((text) =>
      text
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .overwrite((text) => (VISIBLE_CHARACTER.test(text) ? text : ''))
    .max(maxLength);
}

/** Like `createOptionalLineSchema`, for text that needs a visible character. */
export function createLineSchema(maxLength: number) {
  return createOptionalLineSchema(maxLength).min(1);
}
