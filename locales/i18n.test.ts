import { de } from './de';
import { en } from './en';
import { i18n } from './i18n';

function listPlaceholders(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    return [...new Set(value.match(/{{\w+(, number)?}}/g))].map(
      (placeholder) => `${prefix}${key} ${placeholder}`,
    );
  });
}

it('has the same placeholders in English and German', () => {
  expect(listPlaceholders(de).sort()).toEqual(listPlaceholders(en).sort());
});

it.each(['<b>Anna</b>', '{{name}}', '$t(common.back)', '../Anna', '$& $1'])(
  'interpolates the name %s literally',
  (name) => {
    expect(i18n.t('auth.name.byline', { name })).toBe(`By ${name}`);
  },
);

it('does not expand a placeholder of the same text inside a name', () => {
  const message = i18n.t('circles.invite.message', { name: '{{code}}', link: 'L', code: 'C' });

  expect(message).toBe(
    'Join our private newspaper, {{code}}. A photo and a few lines will do.\nL\nCode: C',
  );
});

it('selects plural forms without Intl.PluralRules, as on Hermes', () => {
  const replacement = jest.replaceProperty(globalThis, 'Intl', {
    DateTimeFormat: Intl.DateTimeFormat,
  });
  const instance = i18n.cloneInstance({ lng: 'de' });
  instance.services.pluralResolver.clearCache();

  const texts = [1, 2].map((count) => instance.t('circles.memberCount', { count }));
  replacement.restore();

  expect(texts).toEqual(['1 Mitglied', '2 Mitglieder']);
});
