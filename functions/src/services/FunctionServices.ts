import type { GeoLocation } from '@inkfold/core/documents/circle';
import type { Weather } from '@inkfold/core/issue/IssueContent';
import type { Operator } from '@inkfold/core/legal/legalTexts';
import type { Auth } from 'firebase-admin/auth';

import type { Database } from '../database/Database';
import type { MediaStore } from './MediaStore';
import type { PushService } from './PushService';
import type { ReceiptVerifier } from './ReceiptVerifier';
import type { TaskQueue } from './TaskQueue';

export interface WeatherSource {
  /** `date` is `YYYY-MM-DD`. */
  getForecast(location: GeoLocation, date: string): Promise<Weather>;
}

export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer;
  /** Makes it an inline image, which `html` references as `cid:<cid>`. */
  cid?: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: MailAttachment[];
  /** The same for each attempt, so that a mailbox can drop a duplicate. */
  messageId?: string;
  /** A POST request to this URL unsubscribes the recipient, as RFC 8058 defines. */
  unsubscribeUrl?: string;
  /** Replaces the mailer's timeout, for a mail on which no user waits. */
  timeoutMs?: number;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** What an entry point hands to `createFunctions`. */
export interface FunctionServices {
  db: Database;
  auth: Auth;
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Returns the key for the HMACs of sign-in codes, email addresses and IP addresses. */
  getHashSecret(): string;
  mailer: Mailer;
  mediaStore: MediaStore;
  pushService: PushService;
  receiptVerifier: ReceiptVerifier;
  taskQueue: TaskQueue;
  /** With null, issues omit the weather box. */
  weatherSource: WeatherSource | null;
  getLinkSettings(): LinkSettings;
  /** Returns the addresses of the accounts whose purchases in Apple's sandbox grant a plan. */
  listSandboxTesterEmails(): string[];
  getOperator(): Operator;
  /** Returns the address of the operator's moderators. */
  getReportsEmail(): string;
}

/** What invitation links, their landing page and the app association files need. */
export interface LinkSettings {
  /** For example `https://inkfold.example`, without a trailing slash. */
  origin: string;
  appleTeamId: string;
  appStoreId: string;
  androidCertificateFingerprints: string[];
}
