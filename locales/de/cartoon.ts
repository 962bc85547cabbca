import type { cartoon as english } from '../en/cartoon';

export const cartoon: typeof english = {
  title: {
    cartoon: 'Cartoon der Woche',
    cartoon_multiweek: 'Cartoon',
    comic: 'Comic der Woche',
    comic_multiweek: 'Comic',
  },
  panel: 'Bild {{number}}',
  panelDrawing: 'Zeichnung von Bild {{number}}',
  addPanel: 'Bild hinzufügen',
  comicHint: 'Mit bis zu drei weiteren wird es ein Comic.',
  moveEarlier: 'Nach vorn',
  drawing: 'Wird gezeichnet',
  drawingFailed:
    'Dieses Foto ließ sich nicht zeichnen. Versuch es noch einmal oder nimm ein anderes.',
  empty: {
    title: 'Vom Foto zum Cartoon',
    message:
      'Ein Foto wird zum Cartoon, zwei bis vier zum Comic. Nahaufnahmen gelingen am besten. Das Zeichnen übernimmt dein Handy.',
  },
  photos: {
    recent: 'Aus deinen Beiträgen',
    recentPhoto: 'Foto {{number}} aus deinen Beiträgen',
    library: 'Fotos auswählen',
    camera: 'Foto aufnehmen',
    permissionDenied:
      'Inkfold darf nicht auf Kamera oder Fotos zugreifen. Du kannst es in den Einstellungen deines Handys erlauben.',
    unreadable: 'Ein Foto ließ sich nicht öffnen und fehlt deshalb.',
    expired: 'Dieses Foto ist nicht mehr verfügbar. Bitte wähl ein anderes.',
  },
  crop: {
    title: 'Ausschnitt',
    hint: 'Schieb das Foto zurecht. Gesichter aus der Nähe gelingen am besten.',
    zoom: 'Vergrößerung',
    left: 'Foto nach links schieben',
    right: 'Foto nach rechts schieben',
    up: 'Foto nach oben schieben',
    down: 'Foto nach unten schieben',
  },
  lines: { title: 'Strich', fine: 'Fein', medium: 'Mittel', bold: 'Kräftig' },
  speech: {
    title: 'Sprechblase',
    placeholder: 'Wer sagt hier was?',
    shorten: 'Kürze zuerst diese Sprechblase.',
    topLeft: 'Oben links',
    topRight: 'Oben rechts',
    bottomLeft: 'Unten links',
    bottomRight: 'Unten rechts',
  },
  remove: {
    action: 'Bild entfernen',
    title: 'Dieses Bild entfernen?',
    message: 'Ausschnitt und Sprechblase gehen verloren. Dein Originalfoto bleibt.',
    confirm: 'Entfernen',
  },
  review: {
    title: 'Ein letzter Blick',
    headline: 'Titel',
    caption: 'Bildunterschrift (optional)',
    secret: 'Bis {{time}} kannst nur du das sehen.',
    edit: 'Ändern',
    submit: 'Einreichen',
    submitted: {
      cartoon: 'Dein Cartoon steht in der nächsten Ausgabe.',
      comic: 'Dein Comic steht in der nächsten Ausgabe.',
    },
  },
  correction: {
    replaces:
      'Die frühere Fassung wird gedruckt, solange du diese nicht an ihrer Stelle einreichst.',
    isNew: 'Die frühere Fassung wurde gedruckt oder gelöscht. Diese wäre ein neuer Cartoon.',
    drawn:
      'Dieses Bild ist schon gezeichnet. Um Motiv oder Sprechblase zu ändern, füg ein neues hinzu.',
  },
  unfinished: {
    deleteTitle: 'Diesen Entwurf löschen?',
    deleteMessage: 'Bilder und Text werden von diesem Handy entfernt. Deine Originalfotos bleiben.',
    replaceTitle: 'Unfertigen Cartoon verwerfen?',
    replaceMessage: 'Du kannst immer nur an einem Cartoon arbeiten.',
    replaceConfirm: 'Verwerfen',
  },
  suggestion: {
    withPhoto: 'Dein neuestes Foto, in Tusche. Fehlt nur noch die Pointe.',
    withoutPhoto: 'Mach aus einem deiner Fotos eine Zeichnung für die nächste Ausgabe.',
    free: 'Dein neuestes Foto, in Tusche. Mit einem Tarif kommt es in die Zeitung.',
    accept: 'Cartoon zeichnen',
    learnMore: 'Ansehen',
  },
  offer: {
    title: 'Eine Humorseite für eure Zeitung',
    message: 'Cartoons und Comics gibt es in den Tarifen Plus und Club.',
    drawings: 'Deine Fotos als Tuschezeichnung, direkt auf dem Handy',
    comics: 'Sprechblasen und Comics mit bis zu vier Bildern',
    everyone: 'Eine Person zahlt, der ganze Kreis zeichnet',
    seePlans: 'Tarife ansehen',
  },
};
