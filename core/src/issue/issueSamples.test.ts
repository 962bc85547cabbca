import redactedIssue from '@/test/samples/v1/redactedIssue.json';
import specialEdition from '@/test/samples/v1/specialEdition.json';
import weeklyIssue from '@/test/samples/v1/weeklyIssue.json';

import { joinIssueParts, joinIssuePartsLosslessly } from './issueParts';

const SAMPLES = [
  ['a weekly issue', weeklyIssue],
  ['a weekly issue with removed items', redactedIssue],
  ['a special edition', specialEdition],
];

it.each(SAMPLES)('reads every value of %s of version 1', (_name, sample) => {
  const { schemaVersion: _schemaVersion, ...expectedContent } = sample;

  expect(joinIssueParts([JSON.stringify(sample)])).toMatchObject(expectedContent);
});

it.each(SAMPLES)('can rewrite %s of version 1', (_name, sample) => {
  expect(() => joinIssuePartsLosslessly([JSON.stringify(sample)])).not.toThrow();
});
