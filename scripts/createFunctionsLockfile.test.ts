import functionsPackage from '../functions/package.json';
import rootLockfile from '../package-lock.json';
import { createFunctionsLockfile } from './createFunctionsLockfile';

function listVersions({ packages }) {
  return Object.entries(packages)
    .filter(([location]) => location.includes('node_modules/'))
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

let versions;
beforeAll(async () => {
  versions = listVersions(JSON.parse(await createFunctionsLockfile()));
}, 120_000);

it("locks each of the functions' dependencies", () => {
  const dependencies = Object.entries(functionsPackage.dependencies).map((entry) =>
    entry.join('@'),
  );

  expect(versions).toEqual(expect.arrayContaining(dependencies));
});

it("locks only versions of the root's lockfile", () => {
  expect(listVersions(rootLockfile)).toEqual(expect.arrayContaining(versions));
});

it("omits the app's packages", () => {
  expect(versions.filter((version) => version.startsWith('react-native@'))).toEqual([]);
});
