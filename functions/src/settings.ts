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

const settingsSchema = z.object({ ...PARAMETER_SCHEMAS, ...SECRET_SCHEMAS });
export type Settings = z.infer<typeof settingsSchema>;

const PARAMETERS = Object.keys(PARAMETER_SCHEMAS).map((name) => defineString(name));
export const SECRETS = Object.keys(SECRET_SCHEMAS).map((name) => defineSecret(name));

/** Callable only at run time. The error names each missing or invalid setting, and never a value. */
export function readSettings(): Settings {
  const values = Object.fromEntries(
    [...PARAMETERS, ...SECRETS].map((parameter) => [parameter.name, parameter.value().trim()]),
  );
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return values[name] ? `${name} is invalid (${message})` : `${name} is missing`;
  });
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}
