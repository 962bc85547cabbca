import { randomUUID } from 'node:crypto';

import { verifyPurchaseContract } from '@inkfold/core/contracts/billing';
import {
  createCircleContract,
  createTeamContract,
  updateCircleContract,
} from '@inkfold/core/contracts/circles';
import { setMemberTeamContract } from '@inkfold/core/contracts/members';
import { setPortraitContract } from '@inkfold/core/contracts/portraits';
import { setPollContract, setWeeklyQuestionContract } from '@inkfold/core/contracts/weekly';
import { getDefaultStyle } from '@inkfold/core/plans/entitlements';
import { WEEK_MS } from '@inkfold/core/time/durations';
import dayjs from 'dayjs';

import { requireDocument } from '../../functions/src/database/documents';
import { createFakeReceipt } from '../fakes/fakeReceipt';
import type { DemoPaper, DemoWeek } from './DemoPaper';
import type { DemoWriter } from './DemoWriter';
import { renderCrest } from './scenes/renderCrest';
import { renderPortrait } from './scenes/renderPortrait';

interface SeededCircle {
  writer: DemoWriter;
  paper: DemoPaper;
  circleId: string;
  editorId: string;
}

function getTeamId({ circleId, paper }: SeededCircle, memberName: string): string | null {
  const teamIndex = Object.values(paper.teams ?? {}).findIndex((names) =>
    names.includes(memberName),
  );
  return teamIndex < 0 ? null : `${circleId}-${teamIndex}`;
}

async function addTeamsAndEvents(circle: SeededCircle): Promise<void> {
  const { writer, paper, circleId, editorId } = circle;
  for (const [teamIndex, [name, memberNames]] of Object.entries(paper.teams ?? {}).entries()) {
    const teamId = `${circleId}-${teamIndex}`;
    await writer.backend.call(createTeamContract, editorId, { circleId, teamId, name });
    for (const memberName of memberNames) {
      await writer.backend.call(setMemberTeamContract, editorId, {
        circleId,
        teamId,
        memberId: await writer.getUserId(memberName),
      });
    }
  }
  for (const { dayCount, yearCount = 0, team = '', repeatCount, ...fields } of paper.events) {
    const date = dayjs().add(dayCount, 'day').subtract(yearCount, 'year');
    const teamIndex = Object.keys(paper.teams ?? {}).indexOf(team);
    await writer.writeDocument(`events/${randomUUID()}`, {
      ...fields,
      circleId,
      createdBy: editorId,
      date: date.format('YYYY-MM-DD'),
      teamId: teamIndex < 0 ? null : `${circleId}-${teamIndex}`,
      repeatsUntil: repeatCount ? date.add(repeatCount, 'week').format('YYYY-MM-DD') : null,
    });
  }
}

async function addBranding({ writer, paper, circleId, editorId }: SeededCircle): Promise<void> {
  const { accentColor } = paper;
  if (!accentColor) return;
  const logoKey = await writer.uploadPhoto(
    circleId,
    editorId,
    null,
    await renderCrest(accentColor),
  );
  await writer.backend.call(updateCircleContract, editorId, { circleId, accentColor, logoKey });
}

async function addPortraits({ writer, paper, circleId }: SeededCircle): Promise<void> {
  for (const [memberName, portraitName] of Object.entries(paper.portraits ?? {})) {
    await writer.backend.call(setPortraitContract, await writer.getUserId(memberName), {
      circleIds: [circleId],
      base64: (await renderPortrait(portraitName)).toString('base64'),
    });
  }
}

async function addAnswersAndVotes(
  { writer, circleId, editorId }: SeededCircle,
  { question, poll }: DemoWeek,
): Promise<void> {
  const { backend } = writer;
  if (question)
    await backend.call(setWeeklyQuestionContract, editorId, { circleId, text: question.text });
  if (poll) await backend.call(setPollContract, editorId, { circleId, poll });
  const { openIssue } = await writer.getCircle(circleId);
  const { questionId, pollId } = await requireDocument(
    backend.services.db.issues.doc(openIssue?.id ?? ''),
  );
  for (const [name, text] of Object.entries(question?.answers ?? {})) {
    const userId = await writer.getUserId(name);
    await writer.writeDocument(`answers/${questionId}_${userId}`, {
      circleId,
      questionId,
      userId,
      text,
      issueId: null,
      createdAt: writer.getDate(),
    });
  }
  for (const [name, optionIndex] of Object.entries(poll?.votes ?? {})) {
    const userId = await writer.getUserId(name);
    await writer.writeDocument(`votes/${pollId}_${userId}`, {
      circleId,
      pollId,
      userId,
      optionIndex,
    });
  }
}

async function addLettersAndQuestions(
  { writer, paper, circleId }: SeededCircle,
  week: DemoWeek,
  postId: string | undefined,
): Promise<void> {
  const commonFields = { circleId, issueId: null, createdAt: writer.getDate() };
  for (const [name, text] of Object.entries(week.letters ?? {})) {
    const fields = { ...commonFields, postId, userId: await writer.getUserId(name) };
    await writer.writeDocument(`reactions/${randomUUID()}`, { ...fields, kind: 'letter', text });
    await writer.writeDocument(`reactions/${postId}_${fields.userId}`, {
      ...fields,
      kind: 'heart',
      text: '',
    });
  }
  for (const [name, text] of Object.entries(week.leadershipQuestions ?? {})) {
    const audience = paper.kind === 'club' ? 'board' : 'boss';
    await writer.writeDocument(`questions/${randomUUID()}`, {
      ...commonFields,
      audience,
      text,
      authorId: await writer.getUserId(name),
      isPrinted: false,
    });
  }
}

/** Creates the circle with a past date, and publishes its weeks through the production pipeline. */
export async function seedPaper(writer: DemoWriter, paper: DemoPaper): Promise<void> {
  const { backend } = writer;
  const { name, kind, publishWeekday, product, weeks } = paper;
  backend.now = Date.now() - (weeks.length - 1) * WEEK_MS;
  const circleId = randomUUID();
  const editorId = await writer.getUserId(paper.editor);
  const circle = { writer, paper, circleId, editorId };
  const style = getDefaultStyle({ kind, isSpecialEdition: false });
  await backend.call(createCircleContract, editorId, {
    circleId,
    name,
    kind,
    style,
    publishWeekday,
    publishHour: 9,
    timeZone: 'Europe/Berlin',
    language: 'en',
    countries: ['GB'],
  });
  await writer.addMembers(circleId, editorId, paper.members);
  await addTeamsAndEvents(circle);
  await addBranding(circle);
  await addPortraits(circle);
  if (product) {
    const receipt = createFakeReceipt({
      transactionId: circleId,
      product,
      accountId: editorId,
      expiresAt: Date.now() + 48 * WEEK_MS,
    });
    await backend.call(verifyPurchaseContract, editorId, { receipt, circleId });
  }

  let previousPostId: string | undefined;
  for (const week of weeks) {
    await addAnswersAndVotes(circle, week);
    await addLettersAndQuestions(circle, week, previousPostId);
    const postIds = [];
    for (const post of week.posts)
      postIds.push(
        await writer.submitPost(circleId, { ...post, teamId: getTeamId(circle, post.author) }),
      );
    previousPostId = postIds[0];
    if (week !== weeks.at(-1)) await writer.publishOpenIssue(circleId);
  }
}
