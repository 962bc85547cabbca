import type { archive as english } from '../en/archive';

export const archive: typeof english = {
  new: 'Neu',
  yearbook: 'Jahrbuch',
  emptyTitle: 'Noch keine Ausgabe',
  emptyMessage: 'Hier sammeln sich alle eure Ausgaben.',
  emptyMessageWithDate: 'Die erste erscheint am {{date}}. Hier sammeln sich alle eure Ausgaben.',
  openNewsroom: 'Beitrag schreiben',
  emptyEdition: {
    title: 'Noch nicht erschienen',
    message: 'Die Sonderausgabe erscheint am {{date}}. Danach findest du sie hier.',
  },
  olderOffline: 'Ältere Ausgaben siehst du, sobald Inkfold wieder verbunden ist.',
  photoLimit:
    'Fotos bleiben {{dayCount}} Tage, Texte für immer. Tippe hier, um auch die Fotos zu behalten.',
};
