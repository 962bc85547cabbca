import type { Mail, Mailer } from '../../functions/src/services/FunctionServices';

/** Records sent mail in memory. */
export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
  }
}
