import { createPost, layoutWeek, PHONE } from '../../../../test/support/layoutWeek';

const STORIES = ['a', 'b'].map((id) =>
  createPost(id, { headline: 'New Nets', body: 'They arrived on Friday. '.repeat(40) }),
);
const FIXTURE = {
  id: 'match',
  authorId: 'ben',
  title: 'Coalville',
  date: '2027-01-16',
  time: '14:00',
  location: '',
  teamName: 'First XI',
  homeOrAway: 'home',
};

it('links to the fixtures box from the front page', () => {
  const [frontPage] = layoutWeek(STORIES, PHONE, { fixtures: [FIXTURE] });

  const links = frontPage.regions.filter(({ target }) => target.kind === 'link');
  expect(links.map(({ label }) => label)).toContain('Fixtures');
});
