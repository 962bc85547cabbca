import { emailSchema } from '@inkfold/core/contracts/auth';
import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

const appleIdSchema = z.string().regex(/^[A-Z0-9]{10}$/, 'expected 10 capital letters and digits');
const privateKeySchema = z
  .string()
  .includes('BEGIN PRIVATE KEY', 'expected the text of a .p8 file');

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

/** Read from functions/.env. functions/.env.example describes each. */
const PARAMETER_SCHEMAS = {
  MEDIA_BUCKET: z.string().regex(/^[a-z0-9][a-z0-9._-]+$/, 'expected a bucket name without gs://'),
  MAIL_FROM: z.string().includes('@', 'expected an email address'),
  LINK_ORIGIN: z
    .url({ protocol: /^https$/, error: 'expected an https URL' })
    .transform((url) => new URL(url).origin),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'expected 32 colon-separated hex bytes'),
  ),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_ADDRESS: z.string().min(1),
  OPERATOR_EMAIL: z.email('expected an email address'),
  REPORTS_EMAIL: z.email('expected an email address'),
  APPLE_TEAM_ID: appleIdSchema,
  APNS_KEY_ID: appleIdSchema,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']),
  APP_STORE_ID: z.string().regex(/^\d+$/, 'expected digits'),
  APP_STORE_ISSUER_ID: z.guid(),
  APP_STORE_KEY_ID: appleIdSchema,
  APPLE_ROOT_CERTIFICATES: createListSchema(z.base64().min(1)),
  SANDBOX_TESTER_EMAILS: z
    .literal('')
    .transform((): string[] => [])
    .or(createListSchema(emailSchema)),
};

/** Read from Secret Manager. */
const SECRET_SCHEMAS = {
  HASH_SECRET: z.string().min(32),
  SMTP_URL: z
    .string()
    .regex(
      /^smtps:\/\/.|^smtp:\/\/.+[?&]requireTLS=true/,
      'expected smtps://, or smtp:// with ?requireTLS=true',
    ),
  APNS_PRIVATE_KEY: privateKeySchema,
  APP_STORE_PRIVATE_KEY: privateKeySchema,
};

const SCHEMAS = { ...PARAMETER_SCHEMAS, ...SECRET_SCHEMAS };
type Settings = { [Name in keyof typeof SCHEMAS]: z.output<(typeof SCHEMAS)[Name]> };

export const SECRETS = Object.keys(SECRET_SCHEMAS).map((name) => defineSecret(name));
const PARAMETERS = [
  ...Object.keys(PARAMETER_SCHEMAS).map((name) => defineString(name)),
  ...SECRETS,
];

/**
 * Returns the settings `names`, and ignores the others, so that one that is still empty stops only
 * its own feature. Callable only at run time. The error names each invalid setting, never a value.
 */
export function readSettings<Name extends keyof Settings>(...names: Name[]): Pick<Settings, Name> {
  const problems: string[] = [];
  const entries = names.map((name) => {
    const value = PARAMETERS.find((parameter) => parameter.name === name)
      ?.value()
      .trim();
    const { data, error } = SCHEMAS[name].safeParse(value);
    const message = error?.issues[0]?.message;
    if (error) problems.push(value ? `${name} is invalid (${message})` : `${name} is missing`);
    return [name, data];
  });
  if (problems.length > 0) throw new Error(`Invalid settings: ${problems.join('; ')}`);
  return Object.fromEntries(entries);
}

export function readSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return readSettings(name)[name];
}
