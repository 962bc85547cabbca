import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import fc from 'fast-check';

import { CONTRACTS, createCallableScenario } from '../support/callableScenario';
import { getValidRequests } from '../support/getValidRequests';
import { interceptWrites } from '../support/interceptWrites';
import { restoreBackend } from '../support/removalScenario';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60, endOnFailure: true };
/** Above every text limit of the API, including that of a store receipt. */
const OVERSIZED_LENGTH = 25_000;
/** A lone surrogate, NUL, a bidirectional override, a path, markup and a placeholder. */
const UNUSUAL_TEXT = 'a\ud83d\u0000\u202e../<b>{{x}}';
const EDITION_CALLABLES = [
  'updateSpecialEdition',
  'listContributors',
  'listBrowserPosts',
  'setBrowserPostExcluded',
  'getGiftInvite',
  'regenerateGiftInvite',
  'getGiftCardPdf',
];

const VALUES_BY_TYPE = {
  string: fc.string({ unit: 'binary' }),
  number: fc.double(),
  boolean: fc.boolean(),
  array: fc.array(fc.jsonValue({ maxDepth: 1 })),
  object: fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 1 })),
};

function getType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns `value` itself and every value nested in it, each with its path. */
function listFields(value, path = []) {
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return [{ path, value }, ...entries.flatMap(([key, child]) => listFields(child, [...path, key]))];
}

function replaceField(value, [key, ...path], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceField(value[key], path, replacement);
  return copy;
}

function listOversizedArbitraries(value, path) {
  // A smaller file that is no image counts towards the upload limit, which is a write.
  if (path.at(-1) === 'base64') return [fc.constant('AAAA'.repeat(LIMITS.uploadBytes / 2))];
  switch (getType(value)) {
    case 'string':
      return [
        fc.stringMatching(/^[a-zA-Z0-9ä]{1,8}$/).map((text) => text.repeat(OVERSIZED_LENGTH)),
      ];
    case 'number':
      return [fc.double({ min: 1e4 }), fc.double({ max: -1e4 })];
    case 'array':
      return [fc.constant(Array.from({ length: 1000 }, (_, index) => `item${index}`))];
    default:
      return [];
  }
}

/** Generates `request` with one field, or the whole of it, oversized or of another type. */
function createInvalidRequestArbitrary(request) {
  const arbitraries = listFields(request).map(({ path, value }) => {
    const otherTypes = Object.keys(VALUES_BY_TYPE).filter((type) => type !== getType(value));
    const wrongType = fc.oneof(...otherTypes.map((type) => VALUES_BY_TYPE[type]));
    return fc
      .oneof(wrongType, ...listOversizedArbitraries(value, path))
      .map((replacement) => replaceField(request, path, replacement));
  });
  return fc.oneof(...arbitraries);
}

const CLUB_CALLABLES = Object.keys(CONTRACTS).filter((name) => !EDITION_CALLABLES.includes(name));

describe.each([
  ['club', CLUB_CALLABLES],
  ['openEdition', EDITION_CALLABLES],
])('%s', (variant, callableNames) => {
  let scenario;
  let backend;
  const restoreScenario = async () =>
    (backend = await restoreBackend(scenario.state, scenario.now));
  const getValidRequest = (name) => getValidRequests(scenario, scenario.editorId)[name];
  const callAsEditor = (name, request) => backend.call(CONTRACTS[name], scenario.editorId, request);

  beforeAll(async () => {
    scenario = await createCallableScenario(variant);
    await restoreScenario();
  });

  it.each(callableNames)('%s refuses malformed or oversized input without a write', (name) =>
    fc.assert(
      fc.asyncProperty(createInvalidRequestArbitrary(getValidRequest(name)), async (request) => {
        const writeCount = await interceptWrites(
          backend,
          () => {},
          () => expect(callAsEditor(name, request)).rejects.toThrow(AppError),
        );

        expect(writeCount).toBe(0);
      }),
      PROPERTY_OPTIONS,
    ),
  );

  it.each(callableNames)('%s throws no untyped error for unusual characters', async (name) => {
    const request = getValidRequest(name);
    const untypedErrors = [];

    for (const { path } of listFields(request).filter(({ value }) => typeof value === 'string')) {
      try {
        await callAsEditor(name, replaceField(request, path, UNUSUAL_TEXT));
        await restoreScenario();
      } catch (error) {
        if (!(error instanceof AppError)) untypedErrors.push(`${path.join('.')}: ${error}`);
      }
    }

    expect(untypedErrors).toEqual([]);
  });
});
