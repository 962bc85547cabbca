import type { Language } from '../primitives';
import { GERMAN_DELETION } from './de/deletion';
import { GERMAN_PRIVACY } from './de/privacy';
import { GERMAN_TERMS } from './de/terms';
import { ENGLISH_DELETION } from './en/deletion';
import { ENGLISH_PRIVACY } from './en/privacy';
import { ENGLISH_TERMS } from './en/terms';

/** Increment it with each change to the meaning of the terms. Each user is then asked to accept them. */
export const TERMS_VERSION = 1;

/** The page that deletes an account with a code, below the origin of invitation links. */
export const DELETION_PATH = '/delete-account';

/** The party that runs the service and is responsible for the data. */
export interface Operator {
  name: string;
  postalAddress: string;
  email: string;
}

export interface LegalDocument<Topic extends string = string> {
  title: string;
  headline: string;
  intro: string;
  /** In reading order. An empty line in `text` separates paragraphs. */
  topics: Record<Topic, { title: string; text: string }>;
  operator: { title: string; text: string; contact: string };
}

/** What the app's screens and the pages `/privacy`, `/terms` and `/delete-account` say. */
export const LEGAL_TEXTS = {
  en: { privacy: ENGLISH_PRIVACY, terms: ENGLISH_TERMS, deletion: ENGLISH_DELETION },
  de: { privacy: GERMAN_PRIVACY, terms: GERMAN_TERMS, deletion: GERMAN_DELETION },
} satisfies Record<Language, unknown>;

/** The keys in `deletion` of what an account deletion removes and leaves. */
export const DELETION_CONSEQUENCES = [
  { outcome: 'deleted', keys: ['profile', 'content', 'soloPapers'] },
  { outcome: 'kept', keys: ['papers', 'copies'] },
] as const;
