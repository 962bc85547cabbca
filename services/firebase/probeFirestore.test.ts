import { probeFirestore } from './probeFirestore';

function probeWithBody(body) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ json: async () => JSON.parse(body) });
  return probeFirestore('http://127.0.0.1', 'demo-test');
}

it('resolves when Firestore denies the request', async () => {
  await expect(
    probeWithBody('{"error":{"code":403,"status":"PERMISSION_DENIED"}}'),
  ).resolves.toBeUndefined();
});

it.each([
  ['the page of a captive portal', '<html>Accept the terms</html>'],
  ['the JSON of a captive portal', '{"captive":true}'],
  ['an outage of Firestore', '{"error":{"code":503,"status":"UNAVAILABLE"}}'],
])('rejects %s', async (_title, body) => {
  await expect(probeWithBody(body)).rejects.toThrow();
});
