import { readFields } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestEdition } from '../support/specialEditions';

describe.each([
  ['2027-03-28', 'Europe/Berlin', '2027-03-28T06:00:00Z'],
  ['2027-03-01', 'Pacific/Auckland', '2027-02-28T19:00:00Z'],
  ['2027-03-01', 'Asia/Kolkata', '2027-03-01T02:30:00Z'],
])('a special edition dated %s in %s', (editionDate, timeZone, publishTime) => {
  async function runSchedulerAt(now) {
    const backend = await createTestBackend();
    const { circleId } = await createTestEdition(backend, { editionDate, timeZone });
    backend.now = now;
    await backend.runScheduler();
    return readFields(backend, `circles/${circleId}`);
  }

  it('is unpublished at 07:59:59 local time', async () => {
    const circle = await runSchedulerAt(Date.parse(publishTime) - 1000);

    expect(circle.latestIssue).toBeNull();
  });

  it('is published at 08:00 local time', async () => {
    const circle = await runSchedulerAt(Date.parse(publishTime));

    expect(circle).toMatchObject({
      openIssue: null,
      latestIssue: { cover: { date: editionDate } },
    });
  });
});
