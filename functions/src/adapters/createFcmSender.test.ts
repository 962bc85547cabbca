import { PUSH_MESSAGE } from '../../../test/support/pushMessage';
import { createFcmSender } from './createFcmSender';

function createSender(errorCodesByToken = {}) {
  const messages = [];
  const send = createFcmSender({
    async sendEachForMulticast(message) {
      messages.push(message);
      const codes = message.tokens.map((token) => errorCodesByToken[token]);
      return { responses: codes.map((code) => ({ success: !code, error: code && { code } })) };
    },
  });
  return { send, messages };
}

it('sends a data-only message with the keys that expo-notifications reads', async () => {
  const { send, messages } = createSender();

  await send(['token-1'], PUSH_MESSAGE);

  expect(messages).toEqual([
    {
      tokens: ['token-1'],
      data: {
        title: 'Home Times',
        message: 'No. 1 is out.',
        body: '{"kind":"issuePublished","circleId":"circle-1","issueId":"issue-1"}',
        channelId: 'issuePublished',
        tag: 'issue-1',
      },
      android: { priority: 'high', ttl: 60_000 },
    },
  ]);
});

it('uses the silent channel when isSilent is set', async () => {
  const { send, messages } = createSender();

  await send(['token-1'], { ...PUSH_MESSAGE, isSilent: true });

  expect(messages[0].data.channelId).toBe('issuePublished-silent');
});

it('sends at most 100 tokens in one multicast', async () => {
  const { send, messages } = createSender();
  const tokens = Array.from({ length: 101 }, (_, index) => `token-${index}`);

  await send(tokens, PUSH_MESSAGE);

  expect(messages.map((message) => message.tokens.length)).toEqual([100, 1]);
});

it.each([
  ['messaging/registration-token-not-registered', true],
  ['messaging/server-unavailable', false],
])('reports the error %s with isTokenInvalid %s', async (errorCode, isTokenInvalid) => {
  const { send } = createSender({ rejected: errorCode });

  const failures = await send(['valid', 'rejected'], PUSH_MESSAGE);

  expect(failures).toMatchObject([{ token: 'rejected', isTokenInvalid }]);
});
