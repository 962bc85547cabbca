import { writeFile } from 'node:fs/promises';

import { bundleFunctions } from './bundleFunctions';
import { createFunctionsLockfile } from './createFunctionsLockfile';

async function buildFunctions(): Promise<void> {
  await bundleFunctions('functions/src/index.ts', 'functions/lib/index.js');
  await writeFile('functions/package-lock.json', await createFunctionsLockfile());
}

void buildFunctions();
