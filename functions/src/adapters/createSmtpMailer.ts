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
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      const { url, from, timeoutMs = DEFAULT_TIMEOUT_MS } = getSettings();
      const transport = createTransport({
        url,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
