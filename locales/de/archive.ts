import type { archive as english } from '../en/archive';

export const archive: typeof english = {
  new: 'Neu',
  yearbook: 'Jahrbuch',
  emptyTitle: 'Noch keine Ausgabe',
  emptyMessage: 'Hier wird jede Ausgabe aufbewahrt.',
  emptyMessageWithDate: 'Die erste erscheint am {{date}}. Hier wird jede Ausgabe aufbewahrt.',
  openNewsroom: 'Für die erste Ausgabe schreiben',
  olderOffline: 'Ältere Ausgaben erscheinen, sobald du wieder online bist.',
  photoLimit:
    'Fotos bleiben {{dayCount}} Tage, Texte für immer. Tippe hier, um auch die Fotos zu behalten.',
};
