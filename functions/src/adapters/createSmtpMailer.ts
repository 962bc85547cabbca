import { SECOND_MS } from '@inkfold/core/time/durations';

import type { Mailer } from '../services/FunctionServices';

export interface SmtpSettings {
  url: string;
  from: string;
  /** Applies to connecting, to the greeting and to each period of inactivity. */
  timeoutMs?: number;
}

/** Short, because a user waits on the sign-in screen. Nodemailer's defaults are minutes. */
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

/** `getSettings` is deferred because secrets are readable only at run time. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async send({ unsubscribeUrl, timeoutMs: mailTimeoutMs, ...message }) {
      const { createTransport } = await import('nodemailer');
      const { url, from, ...settings } = getSettings();
      const timeoutMs = mailTimeoutMs ?? settings.timeoutMs ?? DEFAULT_TIMEOUT_MS;
      const transport = createTransport({
        url,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      await transport.sendMail({
        ...message,
        from,
        list: unsubscribeUrl ? { unsubscribe: unsubscribeUrl } : undefined,
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(unsubscribeUrl && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
        },
      });
    },
  };
}
