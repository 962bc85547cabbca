import type { Language } from '../primitives';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().toUpperCase().split(/\s+/));
}

/** Function words of three or more letters, spelled as `normalizeLetters` returns them. */
export const STOP_WORDS: Record<Language, ReadonlySet<string>> = {
  en: createWordSet(`
    about above across after again against all almost along already also although always among and
    another any anyone anything are around because been before behind being below beside between
    both but can cannot could did does doing done down during each either else enough even ever
    every everyone everything few for from get gets got had has have having her here hers herself
    him himself his how however into its itself just least less let many may might mine more most
    mostly much must myself near neither never nobody none nor not nothing now off once one only
    onto other others our ours ourselves out over own per quite rather really same shall she should
    since some someone something still such than that the their theirs them themselves then there
    these they this those though through till too toward towards under unless until upon versus
    very via was were what when where whether which while who whom whose why will with within
    without would yes yet you your yours yourself
  `),
  de: createWordSet(`
    aber alle allem allen aller alles als also ans auch auf aufs aus bei beide beim bereits bin bis
    bist dabei dafuer daher damit dann daran darauf darf darum das dass davon dazu dein deine deinem
    deinen deiner dem den denen denn der deren des dessen dich die dies diese diesem diesen dieser
    dieses dir doch dort durch eben ein eine einem einen einer eines einige einmal etwa etwas euch
    euer eure eurem euren eurer fast fuer fuers ganz gar gegen gewesen gibt hab habe haben habt
    hast hat hatte hatten hier hin hinter ich ihm ihn ihnen ihr ihre ihrem ihren ihrer ihres immer
    ins ist jede jedem jeden jeder jedes jetzt kann kein keine keinem keinen keiner koennen konnte
    mal man mehr mein meine meinem meinen meiner meines mich mir mit muessen muss musste nach neben
    nein nicht nichts nie noch nun nur oder ohne schon sehr seid sein seine seinem seinen seiner
    seines seit selbst sich sie sind soll sollen sondern sonst trotz ueber uebers ums und uns unser
    unsere unserem unseren unserer unseres unter viel viele vom von vor waehrend wann war waren
    warum was wegen weil welche welcher welches wem wen wenn wer werde werden wie wieder will wir
    wird wollen wollte worden wurde wurden zum zur zwischen
  `),
};
