import { createStory } from '@inkfold/core/issue/createIssueContent';
import { redactIssueContent } from '@inkfold/core/removal/redactIssueContent';
import { act, render } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

import { ItemActionsSheet } from '@/components/participation/ItemActionsSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ServicesProvider } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import { useHiddenItems } from '@/hooks/participation/useHiddenItems';
import { loadSession } from '@/state/session/Session';

import { createMessage, createTypicalIssue, LEAD_STORY } from './createFullIssue';

const CONTENT = createTypicalIssue({
  lead: { ...LEAD_STORY, id: 'post', authorId: 'ben', photos: [] },
  sections: [
    {
      kind: 'stories',
      name: '',
      stories: ['first', 'second'].map((id) =>
        createStory({ id, authorId: 'ben', seriesId: 'first' }),
      ),
    },
  ],
  weeklyQuestion: {
    authorId: '',
    text: 'Which smell?',
    answers: [{ ...createMessage('own', 'Anna', 'Toast.'), authorId: 'anna' }],
  },
  leadershipQuestions: [
    { ...createMessage('lights', 'Ben', 'When?'), authorId: 'ben', audience: 'board', answers: [] },
  ],
});
export const POST = { type: 'post', id: 'post' };
export const SECOND_PART = { type: 'post', id: 'second' };
export const QUESTION = { type: 'question', id: 'lights' };
export const OWN_ANSWER = { type: 'answer', id: 'own' };

function TestReader({ session, target }) {
  const [item, setItem] = useState(target);
  const content = redactIssueContent(CONTENT, useHiddenItems('home') ?? []);
  useEffect(() => session.outbox.start(), [session]);
  return (
    <>
      <Button label={content.lead.isRemoved ? 'Hidden' : 'Open'} onPress={() => setItem(target)} />
      <ItemActionsSheet
        circleId="home"
        issue={{ id: 'issue' }}
        content={content}
        item={item}
        onClose={() => setItem(null)}
        onShareClipping={() => {}}
      />
      <ConfirmationSheet />
    </>
  );
}

/** Unmounting and rendering again is a restart. */
export async function renderSheet(services, target = POST) {
  const session = await loadSession(services, 'anna');
  const result = render(
    <ServicesProvider services={services}>
      <SessionContext value={session}>
        <TestReader session={session} target={target} />
      </SessionContext>
    </ServicesProvider>,
  );
  await act(async () => {});
  return result;
}
