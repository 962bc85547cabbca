const MAILTO_LINK = /mailto:([^\s<>()[\]?]*)(\?[^\s<>()[\]]*)?/g;
const ADDRESS = /[^\s<>()[\]"“”„,;:@]+@[^\s<>()[\]"“”„,;:@]+/g;

/** What can precede an address: nothing, a bracket, a quotation mark, a label's colon or a line break. */
const DELIMITER_AT_END = /(^|[<(["“„:\n\t])\s*$/;
/** What can follow it: nothing, a separator at the end, a bracket, a quotation mark or a line break. */
const DELIMITER_AT_START = /^\s*([,;]?$|[<>()[\]"“”\n\t])/;

function decodePercentEscapes(text: string): string {
  return text.replace(/%([0-9a-f]{2})/g, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/**
 * Returns the address in lower-case `text` as it is copied from a contact or a link, such as
 * `Anna <anna@example.com>`. Returns `text` itself if it holds no address, different addresses, or
 * a word directly beside one: `anna smith@example.com` is a typing error, and not `smith@example.com`.
 */
export function extractEmailAddress(text: string): string {
  const plainText = text.replace(
    MAILTO_LINK,
    (_, address: string) => `<${decodePercentEscapes(address)}>`,
  );
  const matches = plainText.match(ADDRESS) ?? [];
  const addresses = new Set(matches.map((match) => match.replace(/^'(.*)'$|\.$/, '$1')));
  const [address] = addresses;
  const [textBefore = '', textAfter = ''] = plainText.split(ADDRESS);
  const isDelimited = DELIMITER_AT_END.test(textBefore) && DELIMITER_AT_START.test(textAfter);
  return address && addresses.size === 1 && isDelimited ? address : text;
}
