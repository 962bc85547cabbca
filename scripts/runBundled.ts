import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { bundleFunctions } from './bundleFunctions';

// Arguments: <script.ts> [argument...]. Runs a script bundled as the deployed functions are, so its
// timings are those of production code. Under tsx, layout and drawing take about a quarter longer.

const [entryPath = '', ...scriptArguments] = process.argv.slice(2);
const bundlePath = path.join('build', `${path.parse(entryPath).name}.js`);

void bundleFunctions(entryPath, bundlePath).then(() => {
  const { status } = spawnSync(process.execPath, [bundlePath, ...scriptArguments], {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
