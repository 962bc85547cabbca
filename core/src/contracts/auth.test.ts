import { emailSchema, signInCodeSchema } from './auth';

it.each([
  [' Anna@Example.COM ', 'anna@example.com'],
  ['\u202aanna@example.com\u202c', 'anna@example.com'],
  ["sean.o'neil+paper@mail.example.ie", "sean.o'neil+paper@mail.example.ie"],
  ['anna@müller.example', 'anna@müller.example'],
])('normalizes the email address %j', (input, expectedEmail) => {
  expect(emailSchema.parse(input)).toBe(expectedEmail);
});

it.each([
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
