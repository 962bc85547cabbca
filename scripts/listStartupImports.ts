import { build } from 'esbuild';

/**
 * Returns each module and package that is evaluated when `entryPath` starts, with the module that
 * imports it. `import()` and a `require()` run later, so they are not followed.
 */
export async function listStartupImports(entryPath: string, platform: 'ios' | 'android') {
  const { metafile } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    metafile: true,
    logLevel: 'error',
    resolveExtensions: [`.${platform}.tsx`, `.${platform}.ts`, '.tsx', '.ts', '.json'],
    alias: { '@inkfold/core': './core/src' },
    packages: 'external',
    external: ['*.jpg', '*.png'],
  });
  const importerByPath = new Map<string, string | null>([[entryPath, null]]);
  for (const importer of importerByPath.keys()) {
    for (const { path, kind } of metafile.inputs[importer]?.imports ?? []) {
      if (kind === 'import-statement' && !importerByPath.has(path))
        importerByPath.set(path, importer);
    }
  }
  return importerByPath;
}
