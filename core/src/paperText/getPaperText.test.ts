import { getPaperText } from './getPaperText';

function listTexts(value) {
  return typeof value === 'object' ? Object.values(value).flatMap(listTexts) : [String(value)];
}

it.each(['en', 'de'])('names no week in %s if intervalWeekCount is 2', (language) => {
  const texts = listTexts(getPaperText(language, 2));

  expect(texts.filter((text) => /\bweek\b|woche/i.test(text))).toEqual([]);
});
