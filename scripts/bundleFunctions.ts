import { build } from 'esbuild';

import { dependencies } from '../functions/package.json';

/**
 * Bundles an entry point with `core` inlined. The dependencies of functions/ stay external.
 * Returns the paths of the bundled modules.
 */
export async function bundleFunctions(entryPath: string, outputPath: string): Promise<string[]> {
  const { metafile } = await build({
    metafile: true,
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
  return Object.keys(metafile.inputs);
}
