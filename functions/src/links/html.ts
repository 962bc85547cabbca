/** Markup that `html` inserts unchanged. Never construct it from a user's text. */
export class Html {
  constructor(readonly source: string) {}
}

/** `false`, null and undefined render nothing, for conditional markup. */
type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (value instanceof Html) return value.source;
  if (typeof value === 'object') return value.map(serializeValue).join('');
  return escapeHtml(String(value));
}

/** A template tag that escapes each value, for element content and for quoted attribute values. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: parts }, ...values.map(serializeValue)));
}
