/** Writes spans as `<b>`, `<i>` and `<a>` tags, so that a test can state them in one string. */
export function formatRichText({ text, spans }) {
  const parts = spans.map(({ start, end, isBold, isItalic, url }, index) => {
    const tag = `${isBold ? 'b' : ''}${isItalic ? 'i' : ''}${url ? 'a' : ''}`;
    return `${text.slice(spans[index - 1]?.end ?? 0, start)}<${tag}>${text.slice(start, end)}</${tag}>`;
  });
  return parts.join('') + text.slice(spans.at(-1)?.end ?? 0);
}

export function listTexts(blocks) {
  return blocks.map(formatRichText);
}
