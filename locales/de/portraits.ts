import type { portraits as english } from '../en/portraits';

export const portraits: typeof english = {
  title: 'Porträt',
  circleTitle: 'Dein Porträt hier',
  on: 'Steht neben deinem Namen',
  off: 'Gib deinem Namen ein Gesicht',
  inCircle:
    'Die Mitglieder von „{{name}}“ sehen dein Porträt in der App. Ab der nächsten Ausgabe steht es neben deinem Namen, wo Platz ist.',
  inAllCircles:
    'Ein Porträt für alle deine Zeitungen unten. Ihre Mitglieder sehen es in der App. Ab der nächsten Ausgabe steht es neben deinem Namen, wo Platz ist.',
  papers: 'Oder eines für jede Zeitung',
  withPortrait: 'Mit Porträt',
  withoutPortrait: 'Kein Porträt',
  choose: 'Foto wählen',
  take: 'Foto aufnehmen',
  permissionDenied: 'Inkfold darf die Kamera nicht verwenden. Wähle ein Foto, das du schon hast.',
  saved: 'Porträt gespeichert',
  hint: 'Wenn du ein Porträt ersetzt oder entfernst oder die Zeitung verlässt, verschwindet es auch aus früheren Ausgaben und ihren PDFs. Was schon gedruckt, gespeichert oder per E-Mail verschickt wurde, bleibt, wie es ist.',
  remove: 'Porträt entfernen',
  removeTitle: 'Dein Porträt entfernen?',
  removeMemberTitle: 'Das Porträt von {{name}} entfernen?',
  removeMessage: 'Es verschwindet auch aus früheren Ausgaben und ihren PDFs.',
  removeConfirm: 'Entfernen',
  removed: 'Porträt entfernt',
  noCircles: {
    title: 'Noch keine Zeitung',
    message:
      'Sobald du eine Zeitung gegründet hast oder einer beigetreten bist, kannst du hier dein Porträt hinzufügen.',
  },
};
