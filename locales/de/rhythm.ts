import type { rhythm as english } from '../en/rhythm';

export const rhythm: typeof english = {
  interval: 'Wie oft',
  intervals: { weeks1: 'Jede Woche', weeks2: 'Alle zwei Wochen', weeks4: 'Alle vier Wochen' },
  pause: {
    title: 'Pause machen',
    hint: 'Für die Ferien oder volle Wochen',
    activeHint: 'Alle können weiter schreiben',
    until: 'Pause bis',
    summary: 'Pause bis {{date}}',
    status: 'Macht Pause',
    notice:
      'Die Zeitung macht Pause. Schreib ruhig weiter: Deine Beiträge warten auf die Nr.\u00a0{{number}} am {{date}}.',
    change: 'Pause beenden oder ändern',
  },
  suggestion: {
    title: 'Lieber etwas seltener?',
    message:
      'Die letzten Ausgaben hatten keine Beiträge. Mit mehr Zeit dazwischen gibt es mehr zu erzählen.',
    dismiss: 'Nein, danke',
    accept: 'Ändern',
  },
  progress: {
    loading: 'Beiträge werden gezählt …',
    empty: 'Noch keine Beiträge',
    emptyHint: 'Deiner könnte der erste sein.',
    stories_one: 'Bisher 1 Beitrag',
    stories_other: 'Bisher {{count}} Beiträge',
    storiesFromPeople: 'Bisher {{count}} Beiträge von {{authorCount}} Leuten',
    storiesFromMorePeople: 'Bisher {{count}} Beiträge von mindestens {{authorCount}} Leuten',
    secret: 'Von wem, bleibt eine Überraschung.',
  },
  nudge: {
    prompt: 'Dürfen es mehr Beiträge sein?',
    action: 'Die anderen anstupsen',
    title: 'Freundlich anstupsen?',
    message:
      'Das erreicht alle, die für diese Ausgabe noch nichts geschrieben und Erinnerungen eingeschaltet haben. Du erfährst nicht, wer das ist. Es geht einmal pro Ausgabe.',
    confirm: 'Anstupsen',
    used: 'Für diese Ausgabe wurde schon angestupst.',
    requested: 'Dein Stupser ist unterwegs',
  },
};
