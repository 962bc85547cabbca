import { listPostDates } from './CircleDate';

it('lists an Event post that has only a photo under the label of its kind', () => {
  const post = { id: 'poster', authorId: 'ben', headline: '', body: '', eventTime: '2027-07-04' };

  expect(listPostDates([post], 'en')).toMatchObject([
    { title: 'Save the date', date: '2027-07-04' },
  ]);
});
