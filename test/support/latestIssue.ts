/** Returns a value for a circle's `latestIssue`. */
export function createLatestIssue({ cover = {}, ...fields } = {}) {
  return {
    id: 'twelve',
    number: 12,
    publishAt: Date.now(),
    revision: 1,
    cover: {
      title: 'Home Times',
      date: '2027-01-10',
      language: 'en',
      style: 'classic',
      headline: 'Cat Found',
      photo: null,
      ...cover,
    },
    ...fields,
  };
}
