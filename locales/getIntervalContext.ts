/** Returns the i18next context that selects a text's `_multiweek` variant, which names no week. */
export function getIntervalContext({
  intervalWeekCount = 1,
}: {
  intervalWeekCount?: number;
}): 'multiweek' | undefined {
  return intervalWeekCount > 1 ? 'multiweek' : undefined;
}
