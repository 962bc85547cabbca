import { getClientNetwork } from './getClientNetwork';

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['198.51.100.1, 192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2'],
  ['2001:db8::1', '2001:db8:0:0'],
])('maps x-forwarded-for %j to %j', (header, expectedNetwork) => {
  const request = { headers: { 'x-forwarded-for': header }, ip: '198.51.100.1' };

  expect(getClientNetwork(request)).toBe(expectedNetwork);
});
