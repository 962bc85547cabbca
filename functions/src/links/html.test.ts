import { html } from './html';

// Prettier formats the markup in `html` templates, so these hold text only.
it('escapes markup and quotes in a value', () => {
  expect(html`${'<b a="1">&\''}`.source).toBe('&#60;b a=&#34;1&#34;&#62;&#38;&#39;');
});

it('does not escape a nested template again', () => {
  expect(html`${html`${'&'}`}`.source).toBe('&#38;');
});

it('joins the items of a list', () => {
  expect(html`${['<', 0, html`&amp;`]}`.source).toBe('&#60;0&amp;');
});

it.each([false, null, undefined])('renders %s as nothing', (value) => {
  expect(html`a${value}b`.source).toBe('ab');
});
