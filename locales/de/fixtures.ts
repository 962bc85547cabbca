import type { fixtures as english } from '../en/fixtures';

export const fixtures: typeof english = {
  noTeam: 'Kein Team',
  weeklyUntil: 'Jede Woche bis {{date}}',
  matchKinds: { home: 'Heimspiel', away: 'Auswärtsspiel', unknown: 'Spiel' },
  form: {
    time: 'Uhrzeit (optional)',
    removeTime: 'Uhrzeit entfernen',
    repeat: 'Jede Woche',
    until: 'Bis',
    endsBeforeStart: 'Das Ende liegt vor dem ersten Tag. Wähl ein späteres Ende.',
    team: 'Team',
    location: 'Ort (optional)',
    homeOrAway: 'Heim oder auswärts',
    homeOrAwayOptions: { home: 'Heim', away: 'Auswärts', unknown: 'Weder noch' },
    boxHint: 'Steht im „Spielplan“, in bis zu zwei Ausgaben vor dem Tag.',
    missed:
      'Vor diesem Tag erscheint keine Ausgabe mehr, also steht der Termin nicht in der Zeitung.',
  },
};
