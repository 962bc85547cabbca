import { PrivacyScreen } from '../settings/PrivacyScreen';
import { TermsScreen } from '../settings/TermsScreen';
import { SampleIssueScreen } from './deferredScreens';

/** Only a swipe from the edge goes back, because a swipe anywhere else turns the page. */
export const READER_OPTIONS = { fullScreenGestureEnabled: false };

/** Screens that also open without a sign-in, so they cannot use the session. */
export const publicScreens = {
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
  SampleIssue: { screen: SampleIssueScreen, options: READER_OPTIONS },
};
