import type { Circle } from '@inkfold/core/documents/circle';
import type { Team } from '@inkfold/core/documents/team';
import { useMemo } from 'react';

import { getTeamsSource } from '@/services/queries/circleSources';

import type { Loadable } from '../data/Loadable';
import { useLiveData } from '../data/useLiveData';

export function canHaveTeams({ kind, isSpecialEdition }: Circle): boolean {
  return !isSpecialEdition && (kind === 'club' || kind === 'company');
}

/** Returns the circle's teams by name, with U9 before U10. */
export function useTeams(circle: Circle): Loadable<Team[]> {
  const hasTeams = canHaveTeams(circle);
  const teams = useLiveData(hasTeams ? getTeamsSource(circle.id) : null);
  const data = useMemo(() => {
    if (!hasTeams) return [];
    const collator = new Intl.Collator(circle.language, { numeric: true });
    return teams.data?.slice().sort((first, second) => collator.compare(first.name, second.name));
  }, [hasTeams, teams.data, circle.language]);
  return { ...teams, data };
}
