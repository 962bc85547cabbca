import { updateCircleContract } from '@inkfold/core/contracts/circles';
import { cloneDeepWith, omitBy } from 'es-toolkit';

import documents from '../samples/v1/firestore.json';
import weeklyIssue from '../samples/v1/weeklyIssue.json';
import { createTestBackend } from '../support/createTestBackend';
import { publishOpenIssue, readCircle, readContent } from '../support/publication';

const circleId = 'harbour';

/** The sample has no parts of weekly issues. No. 4 gets `weeklyIssue`, and No. 3 is omitted. */
async function writeSample(backend) {
  const issueId = documents[`circles/${circleId}`].latestIssue.id;
  const partPath = `issues/${issueId}/parts/${documents[`issues/${issueId}`].partIds[0]}`;
  const part = { circleId, schemaVersion: 1, json: JSON.stringify(weeklyIssue) };
  const batch = backend.services.firestore.batch();
  for (const [path, sample] of Object.entries({
    ...omitBy(documents, ({ number }) => number === 3),
    [partPath]: part,
  })) {
    const fields = cloneDeepWith(sample, (value) =>
      value?.$timestamp ? new Date(value.$timestamp) : undefined,
    );
    batch.set(backend.services.firestore.doc(path), fields);
  }
  await batch.commit();
}

it('repeats no date of version 1 when the next issue moves before them', async () => {
  const backend = await createTestBackend();
  await writeSample(backend);
  const { latestIssue, createdBy } = await readCircle(backend, circleId);
  backend.now = latestIssue.publishAt;
  await backend.call(updateCircleContract, createdBy, { circleId, publishWeekday: 3 });

  const contents = [
    await readContent(backend, latestIssue.id),
    await publishOpenIssue(backend, circleId),
  ];

  expect(contents.map(({ date, calendar }) => [date, calendar.map((entry) => entry.date)])).toEqual(
    [
      ['2027-01-17', ['2027-01-19', '2027-01-20', '2027-01-21']],
      ['2027-01-20', []],
    ],
  );
});
