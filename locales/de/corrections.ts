import type { corrections as english } from '../en/corrections';

export const corrections: typeof english = {
  action: 'Text korrigieren',
  deadline: 'Bis {{date}}, {{time}}',
  title: 'Beitrag korrigieren',
  caption: 'Text zu Foto {{number}}',
  explanation:
    'Alle sehen den neuen Text, mit dem kleinen Vermerk „Korrigiert“. Was schon gedruckt, gespeichert oder per E-Mail verschickt wurde, bleibt, wie es ist.',
  noNotification:
    'Niemand wird benachrichtigt. War eine Uhrzeit oder ein Ort falsch, sag den anderen bitte auch selbst Bescheid.',
  send: 'Korrektur veröffentlichen',
  sending:
    'Deine Korrektur wird gesendet. Sie ist auf diesem Handy gespeichert, du kannst also weiterlesen.',
  waiting:
    'Auf diesem Handy gespeichert. Deine Korrektur wird gesendet, sobald Inkfold verbunden ist.',
  leave: 'Fertig',
  done: 'Dein Beitrag ist korrigiert',
  discard: 'Änderungen verwerfen',
  discardMessage: 'Was du hier geschrieben hast, ist noch nicht veröffentlicht.',
  open: 'Öffnen',
  cards: {
    editing: {
      title: 'Angefangene Korrektur',
      reason:
        'Diese Änderungen sind nur auf diesem Handy. In der Zeitung steht noch der alte Text.',
    },
    waiting: {
      title: 'Korrektur noch nicht gesendet',
      reason:
        'Sie ist auf diesem Handy gespeichert und wird gesendet, sobald Inkfold verbunden ist.',
    },
  },
  removed: {
    title: 'Dieser Beitrag wurde entfernt',
    message:
      'Er lässt sich nicht mehr korrigieren. Was du schon geschrieben hattest, kannst du in der Redaktion kopieren.',
  },
};
