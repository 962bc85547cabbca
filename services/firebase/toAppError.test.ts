import { initializeApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { toAppError } from './toAppError';

const functions = getFunctions(initializeApp({ projectId: 'demo-test' }), 'http://127.0.0.1');

/** Uses the real SDK, because only its message tells the two failures apart. */
function getCallableError(fetchResponse) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchResponse);
  return httpsCallable(functions, 'reportItem')({}).catch(toAppError);
}

it('maps a callable whose request gets no response to offline', async () => {
  const error = await getCallableError(() => Promise.reject(new TypeError('Request failed')));

  expect(error.code).toBe('offline');
});

it('maps a callable that responds with status 500 to internal', async () => {
  const error = await getCallableError(async () => ({ status: 500, json: async () => ({}) }));

  expect(error.code).toBe('internal');
});

it.each([200, 503, 511])('maps an HTML page with status %i to offline', async (status) => {
  const error = await getCallableError(async () => ({
    status,
    json: () => Promise.reject(new SyntaxError('Unexpected token <')),
  }));

  expect(error.code).toBe('offline');
});
