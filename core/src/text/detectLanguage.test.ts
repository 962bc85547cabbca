import { detectLanguage } from './detectLanguage';

it.each([
  ['de', 'en', 'Wir sind gut angekommen und das Wetter ist schön.'],
  ['en', 'de', 'We have arrived and the weather is lovely.'],
  ['fr', 'en', 'Nous sommes bien arrivés et il fait très beau.'],
  ['es', 'en', 'Ya hemos llegado y el tiempo es muy bueno.'],
  ['it', 'de', 'Siamo arrivati e il tempo è molto bello.'],
  ['nl', 'de', 'We zijn goed aangekomen en het weer is heel mooi.'],
  ['pt', 'en', 'Já chegámos e o tempo está muito bom.'],
  ['pl', 'de', 'Jesteśmy już na miejscu i jest bardzo ładnie.'],
  ['tr', 'de', 'Bugün hava çok güzel ve biz çok mutluyuz.'],
  ['sv', 'en', 'Vi är framme och det är mycket fint här.'],
  ['ja', 'en', '京都は雪でした。'],
  ['other', 'en', 'Мы хорошо доехали, погода прекрасная.'],
  ['other', 'de', 'Täällä on pimeää ja kylmää, mutta järvi on jäässä.'],
  ['other', 'en', 'Dorazili jsme v pořádku, počasí je krásné, děti už spí.'],
  [
    'other',
    'en',
    'Tumefika salama nyumbani jana usiku baada ya safari ndefu sana, watoto wote wamechoka lakini wanafurahi kumwona bibi yao tena mwaka huu.',
  ],
])('detects %s in a paper in %s', (expectedLanguage, paperLanguage, text) => {
  expect(detectLanguage(text, paperLanguage)).toBe(expectedLanguage);
});

it.each([
  ['de', 'happy birthday 🎉'],
  ['de', 'Äpfel\nÖl\nNüsse\nMöhren'],
  ['en', 'Oma says "nie wieder" to the night train.'],
  ['en', 'Lunch at Café de la Paix'],
  ['en', 'He can say שלום and ሰላም to all of his friends.'],
  ['en', 'https://example.org/de/la/en/el'],
  ['en', ''],
])('keeps the paper’s language %s for %j', (paperLanguage, text) => {
  expect(detectLanguage(text, paperLanguage)).toBe(paperLanguage);
});
