import { findPrintedItem } from './findPrintedItem';

function createMessage(id, text, isRemoved = false) {
  return { id, text, isRemoved };
}

const CONTENT = {
  lead: { id: 'post', headline: 'Cake', ingredients: '2 eggs', body: 'Stir.', photos: [] },
  sections: [],
  letterGroups: [
    {
      headline: 'Sheep',
      letters: [createMessage('letter', 'Lovely'), createMessage('gone', '', true)],
    },
  ],
  weeklyQuestion: { text: 'Tea?', answers: [createMessage('answer', 'Always')] },
  leadershipQuestions: [
    { ...createMessage('question', 'When?'), answers: [createMessage('boardAnswer', 'In May')] },
  ],
};

it.each([
  ['post', 'post', 'Cake', '2 eggs\n\nStir.'],
  ['letter', 'letter', 'Sheep', 'Lovely'],
  ['answer', 'answer', 'Tea?', 'Always'],
  ['answer', 'boardAnswer', 'When?', 'In May'],
  ['question', 'question', '', 'When?'],
])('finds the %s with id %s', (targetType, targetId, heading, text) => {
  expect(findPrintedItem(CONTENT, { targetType, targetId })).toMatchObject({ heading, text });
});

it.each(['gone', 'post'])('returns null for %s, which is no printed letter', (targetId) => {
  expect(findPrintedItem(CONTENT, { targetType: 'letter', targetId })).toBeNull();
});
