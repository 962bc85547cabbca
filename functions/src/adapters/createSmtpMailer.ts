import type { Mailer } from '../services/Mailer';

export interface SmtpSettings {
  url: string;
  from: string;
}

/** `getSettings` is deferred because secrets are readable only at run time. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      const { url, from } = getSettings();
      await createTransport(url).sendMail({ ...mail, from });
    },
  };
}
