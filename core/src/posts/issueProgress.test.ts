import { addStoryKeys, canShowProgress, getVisibleProgress } from './issueProgress';

function getProgress(authorIds, memberCount) {
  const posts = authorIds.map((authorId, index) => ({ id: `p${index}`, authorId, seriesId: null }));
  return getVisibleProgress(addStoryKeys({}, posts), 'anna', memberCount);
}

it('counts stories and their authors', () => {
  expect(getProgress(['anna', 'ben', 'ben', 'carla'], 6)).toEqual({
    storyCount: 4,
    authorCount: 3,
    isAuthorCountCapped: false,
  });
});

it('counts a picture story once, also if its posts arrive separately', () => {
  const firstKeys = addStoryKeys({}, [{ id: 'first', authorId: 'ben', seriesId: 'trip' }]);

  const storyKeys = addStoryKeys(firstKeys, [{ id: 'second', authorId: 'ben', seriesId: 'trip' }]);

  expect(getVisibleProgress(storyKeys, 'anna', 6).storyCount).toBe(1);
});

it.each([
  [3, ['ben', 'carla'], ['ben', 'ben']],
  [3, ['anna', 'ben', 'carla'], ['anna', 'carla', 'carla']],
  [4, ['ben', 'carla', 'dora'], ['ben', 'carla', 'carla']],
])('among %d members, %j cannot be told from %j', (memberCount, allAuthorIds, someAuthorIds) => {
  expect(getProgress(allAuthorIds, memberCount)).toEqual(getProgress(someAuthorIds, memberCount));
});

it('marks a capped authorCount', () => {
  expect(getProgress(['anna', 'ben', 'carla'], 3)).toEqual({
    storyCount: 3,
    authorCount: 2,
    isAuthorCountCapped: true,
  });
});

it.each([
  [false, 2, false],
  [false, 3, true],
  [true, 20, false],
])(
  'with isSpecialEdition %s and %d members, canShowProgress is %s',
  (isSpecialEdition, memberCount, expectedResult) => {
    expect(canShowProgress({ isSpecialEdition, memberCount })).toBe(expectedResult);
  },
);
