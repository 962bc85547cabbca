const HEADER =
  /^\*?(?:From|To|Cc|Date|Sent|Subject|Reply-To|Von|An|Kopie|Datum|Gesendet|Betreff):\*?\s/;
const SUBJECT = /^(?:Subject|Betreff): (?:(?:Re|Fwd?|AW|WG): )*(.+)/i;
const FORWARD_NOTE =
  /^(?:(?:begin )?forwarded message|original message|(?:anfang der )?weitergeleiteten? nachricht|ursprüngliche nachricht):?$/i;
const ATTRIBUTION = /^(?:On .{6,120} wrote|Am .{6,60} schrieb .{1,120}):$/;
/** `[10/01/2027, 14:02] Anna: …` and `10.01.27, 14:02 - Anna: …`, as messengers copy a chat. */
const CHAT_PREFIX =
  /^\[[\d./:, ]{8,24}(?:[AP]M)?[\d./, ]{0,12}\] |^[\d./]{6,10}, \d\d?:\d\d [-–] /i;
const DEVICE_NOTE = /^(?:Sent from my |Get Outlook for |Von meinem .{1,30} gesendet|Gesendet von )/;
const SIGN_OFF =
  /^(?:(?:(?:lots of|much|with|all (?:my|our)) )?love|(?:(?:best|kind|warm) )?(?:regards|wishes)|best|cheers|yours(?: \p{L}+)?|thanks|(?:(?:ganz |mit )?\p{L}+ )?(?:grüßen?|gruß|gruss)|alles liebe|bis bald|lg|vg|mfg|(?:eure?|euer|deine?) \p{L}+)[,!]?$/iu;

/** A line that a mail program or a messenger wrote, not the author. */
export function isMailHeader(line: string): boolean {
  return [HEADER, FORWARD_NOTE, ATTRIBUTION, CHAT_PREFIX, DEVICE_NOTE].some((pattern) =>
    pattern.test(line),
  );
}

export function isSignOff(line: string): boolean {
  return SIGN_OFF.test(line);
}

/** Returns the subject in a header line without `Re:` and `Fwd:`, or '' for any other line. */
export function getMailSubject(line: string): string {
  return SUBJECT.exec(line)?.[1] ?? '';
}
