import { displayNameSchema, emailSchema, signInCodeSchema } from './auth';

it.each([
  [' Anna@Example.COM ', 'anna@example.com'],
  ['\u202aanna@example.com\u202c', 'anna@example.com'],
  ["sean.o'neil+paper@mail.example.ie", "sean.o'neil+paper@mail.example.ie"],
  ['anna@müller.example', 'anna@müller.example'],
])('normalizes the email address %j', (input, expectedEmail) => {
  expect(emailSchema.parse(input)).toBe(expectedEmail);
});

it.each([
  'Anna Berg <anna@example.com>',
  '"Berg, Anna" <Anna@Example.com>;',
  'Jörg O’Neil (Büro) <anna@example.com>',
  'anna@example.com <mailto:anna@example.com>',
  "'anna@example.com' <anna@example.com>",
  'anna@example.com (Anna Berg)',
  'mailto:anna@example.com',
  'MAILTO:anna%40example.com?subject=Hi&cc=ben@example.com',
  '[anna@example.com](mailto:anna@example.com)',
  'E-Mail: anna@example.com',
  'Anna Berg\nanna@example.com',
  'anna@example.com.',
])('reads the address in the copied contact %j', (input) => {
  expect(emailSchema.parse(input)).toBe('anna@example.com');
});

it.each([
  'anna smith@example.com',
  'anna,smith@example.com',
  'jörg@example.com',
  'anna@example.com smith',
  'anna@example.co,uk',
  'anna@home@example.com',
  'Anna <anna@example.com>, Ben <ben@example.com>',
  'anna',
  'anna@example',
  'anna@example..com',
  'anna@example.com, ben@example.com',
  'anna@example.com\r\nBcc: ben@example.com',
  `${'a'.repeat(250)}@example.com`,
])('rejects the email address %j', (input) => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});

it.each(['123 456', '123-456', ' 123456\n', '１２３４５６'])('normalizes the code %j', (input) => {
  expect(signInCodeSchema.parse(input)).toBe('123456');
});

it.each(['12345', '1234567', '12345a'])('rejects the code %j', (input) => {
  expect(signInCodeSchema.safeParse(input).success).toBe(false);
});

it.each(['\u200b\u200d', '\u3164', '\u2800 \u00ad', '\ufe0f', '\u0301', '\u202e\u2060'])(
  'rejects the invisible name %j',
  (input) => {
    expect(displayNameSchema.safeParse(input).success).toBe(false);
  },
);

it.each(['👨‍👩‍👧', 'می\u200cخواهم', '李', '❤️'])('keeps the name %j unchanged', (input) => {
  expect(displayNameSchema.parse(input)).toBe(input);
});
