import type { Circle } from '@inkfold/core/documents/circle';

const CLUB_LABELS = {
  icon: 'calendar-month-outline',
  title: 'fixtures.dates.title',
  subtitle: 'fixtures.dates.subtitle',
  emptyTitle: 'fixtures.dates.emptyTitle',
  emptyMessage: 'fixtures.dates.emptyMessage',
} as const;

const DEFAULT_LABELS = {
  icon: 'cake-variant-outline',
  title: 'participation.events.title',
  subtitle: 'participation.links.events',
  emptyTitle: 'participation.events.emptyTitle',
  emptyMessage: 'participation.events.emptyMessage',
} as const;

/** Returns the icon and the translation keys that name a circle's dates. A club's start with its fixtures. */
export function getDatesLabels({ kind }: Pick<Circle, 'kind'>) {
  return kind === 'club' ? CLUB_LABELS : DEFAULT_LABELS;
}
