import { build } from 'esbuild';

import { dependencies } from '../functions/package.json';

/** Bundles an entry point with `core` inlined. The dependencies of functions/ stay external. */
export async function bundleFunctions(entryPath: string, outputPath: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
