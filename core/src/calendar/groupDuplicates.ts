import { sortBy } from 'es-toolkit/array/sortBy';

import { circleDateSchema, type CircleDate } from './CircleDate';

/** The dates that name the same thing. Only the first prints. */
export type DuplicateGroup = [CircleDate, ...CircleDate[]];

interface ComparableDate extends CircleDate {
  words: string[];
}

/** Ignores case and accents. An apostrophe stays, so that "Ben's dog" does not contain "Ben". */
function listWords(title: string): string[] {
  const foldedTitle = title.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return foldedTitle.toLowerCase().match(/[^\s,.!&()"„“”]+/g) ?? [title];
}

const COMPARED_DETAILS = ['time', 'location', 'teamId', 'homeOrAway'] as const;

function countDetails({ details }: CircleDate): number {
  return COMPARED_DETAILS.filter((field) => details?.[field]).length;
}

/** A detail that only one of the dates has is no conflict. */
function hasConflictingDetail(first: CircleDate, second: CircleDate): boolean {
  return COMPARED_DETAILS.some((field) => {
    const [firstValue, secondValue] = [first.details?.[field], second.details?.[field]];
    return firstValue && secondValue && firstValue !== secondValue;
  });
}

/** A person has several names, such as "Ruth" and "Grandma Ruth". Other titles must have equal words. */
function isDuplicate(candidate: ComparableDate, original: ComparableDate): boolean {
  if (candidate.kind !== original.kind || hasConflictingDetail(candidate, original)) return false;
  if (candidate.source === 'profile' && original.source === 'profile') return false;
  if (candidate.kind !== 'birthday' && candidate.words.length < original.words.length) return false;
  return candidate.words.every((word) => original.words.includes(word));
}

/**
 * Groups the dates of one day. The longest title comes first, so "Ida and Tom" prints for "Ida".
 * Among equal titles, a fixture comes first, and then the date with the most details.
 */
export function groupDuplicates(dates: CircleDate[]): DuplicateGroup[] {
  const candidates = sortBy(
    dates.map((circleDate) => ({ ...circleDate, words: listWords(circleDate.title) })),
    [
      ({ words }) => -words.length,
      ({ isFixture }) => (isFixture ? 0 : 1),
      (circleDate) => -countDetails(circleDate),
      ({ source }) => circleDateSchema.shape.source.options.indexOf(source),
      'id',
    ],
  );
  const groups: [ComparableDate, ...ComparableDate[]][] = [];
  for (const candidate of candidates) {
    const group = groups.find(([original]) => isDuplicate(candidate, original));
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups;
}
