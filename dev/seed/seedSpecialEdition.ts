import { randomUUID } from 'node:crypto';

import {
  createSpecialEditionContract,
  updateSpecialEditionContract,
} from '@inkfold/core/contracts/specialEditions';
import { WEEK_MS } from '@inkfold/core/time/durations';
import dayjs from 'dayjs';

import type { DemoPost } from './DemoPaper';
import type { DemoWriter } from './DemoWriter';

const POSTS: DemoPost[] = [
  {
    author: 'Grandpa Walter',
    kind: 'memory',
    scenes: ['lighthouse'],
    headline: 'The Day We Missed the Ferry',
    body: 'You said there would be another one, and there was, on Monday. It is still the best weekend I have had. You have been right about most things since.',
  },
  {
    author: 'Ben',
    kind: 'memory',
    scenes: ['garden'],
    headline: 'You Let Me Plant the Beans',
    body: 'I was five, and I planted them all in one hole. You moved them after I had gone to bed, and let me take the credit all summer.',
  },
  {
    author: 'Ilse',
    kind: 'wish',
    headline: 'To the Best Listener I Know',
    body: 'May your tea stay hot, your crosswords come out, and your telephone ring only when it is one of us.',
  },
  {
    author: 'Sam',
    kind: 'wish',
    headline: 'Eighty More, Please',
    body: 'Thank you for setting an extra plate before I had even been introduced.',
  },
  {
    author: 'Maya',
    kind: 'wish',
    bylineName: 'Theo',
    headline: 'Happy Birthday, Grandma',
    body: 'You are the oldest person I like.',
  },
];

/** Publishes a birthday edition dated two days ago. */
export async function seedSpecialEdition(writer: DemoWriter): Promise<void> {
  const { backend } = writer;
  backend.now = Date.now() - WEEK_MS;
  const circleId = randomUUID();
  const editorId = await writer.getUserId('Ilse');
  await backend.call(createSpecialEditionContract, editorId, {
    circleId,
    name: 'Ruth at Eighty',
    occasion: 'birthday',
    honoree: 'Ruth',
    dedication: 'For the one who remembers all our birthdays.\nThis time we remembered yours.',
    editionDate: dayjs().subtract(2, 'day').format('YYYY-MM-DD'),
    timeZone: 'Europe/Berlin',
    style: 'celebration',
    language: 'en',
  });
  const coverPhotoKey = await writer.uploadScene(circleId, editorId, null, 'birthday');
  await backend.call(updateSpecialEditionContract, editorId, { circleId, coverPhotoKey });
  await writer.addMembers(
    circleId,
    editorId,
    POSTS.map((post) => post.author),
  );
  for (const post of POSTS) await writer.submitPost(circleId, post);
  await writer.publishOpenIssue(circleId);
}
