import type { share as english } from '../en/share';

export const share: typeof english = {
  title: 'Mit Inkfold teilen',
  busyTitle: 'Einen Moment …',
  busy: 'Was du geteilt hast, wird übernommen.',
  progress: 'Foto {{number}} von {{total}}',
  text: 'Ein Text',
  photos_one: '1 Foto',
  photos_other: '{{count}} Fotos',
  photosAndText_one: '1 Foto und ein Text',
  photosAndText_other: '{{count}} Fotos und ein Text',
  choose: 'Für welche Zeitung?',
  draftHint: 'Es bleibt ein Entwurf, bis du ihn einreichst.',
  split:
    'In eine Bildergeschichte passen {{limit}} Fotos, deshalb entstehen {{draftCount}} Entwürfe. Der erste öffnet sich gleich, und du findest alle in der Redaktion.',
  skipped_one: 'Eine Datei fehlt, weil Inkfold sie nicht als Foto oder Text öffnen kann.',
  skipped_other: '{{count}} Dateien fehlen, weil Inkfold sie nicht als Foto oder Text öffnen kann.',
  unusableTitle: 'Das ließ sich nicht öffnen',
  unusableMessage: 'Inkfold nimmt Fotos und Text an, aber keine Videos oder Dokumente.',
  noPaperTitle: 'Dafür brauchst du eine Zeitung',
  noPaperMessage: 'Gründe eine oder tritt einer bei. Bis dahin wartet das Geteilte unter „Kreise“.',
  waiting: 'Geteilt, aber noch in keiner Zeitung',
  welcome: 'Melde dich an, um das Geteilte in eure Zeitung zu bringen.',
  discard: 'Verwerfen',
  discardTitle: 'Das Geteilte verwerfen?',
  discardMessage: 'Gelöscht wird nur die Kopie in Inkfold.',
  discardConfirm: 'Kopie verwerfen',
};
