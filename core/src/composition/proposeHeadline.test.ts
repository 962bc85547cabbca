import { proposeHeadline } from './proposeHeadline';

it.each([
  ['We moved house. It rained.', 'We moved house'],
  ['Mia can swim! Without armbands.', 'Mia can swim!'],
  ['Dr. Weber came at last. We had tea.', 'Dr. Weber came at last'],
  ['Am 3. Mai war Hochzeit. Alle kamen.', 'Am 3. Mai war Hochzeit'],
  ['\r\n\r\nPlum cake\r\n2 eggs', 'Plum cake'],
  [
    'We left at eight and met two hundred sheep on the narrow lane behind the farm.',
    'We left at eight and met two hundred sheep on the narrow…',
  ],
  ['👨‍👩‍👧'.repeat(10), `${'👨‍👩‍👧'.repeat(7)}…`],
  ['  ', ''],
])('proposes for %j the headline %j', (body, expected) => {
  expect(proposeHeadline(body)).toBe(expected);
});
