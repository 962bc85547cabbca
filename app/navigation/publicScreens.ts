import { READER_OPTIONS } from '../reader/readerOptions';
import { SampleIssueScreen } from '../reader/SampleIssueScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';

/** Screens that also open without a sign-in, so they cannot use the session. */
export const publicScreens = {
  Privacy: PrivacyScreen,
  SampleIssue: { screen: SampleIssueScreen, options: READER_OPTIONS },
};
