import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const SOURCE_PATTERN = /\.(swift|mm?)$/;
const UNLINKED_DIRECTORY_PATTERN = /^(node_modules|android|examples?|.*tests?)$/i;

const expoModulesSchema = z.object({
  modules: z.array(z.object({ pods: z.array(z.object({ podspecDir: z.string() })) })),
});
const nativeConfigSchema = z.object({
  reactNativePath: z.string(),
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});

function runAutolinking(command: string): unknown {
  const args = ['expo-modules-autolinking', command, '--platform=ios', '--json'];
  return JSON.parse(execFileSync('npx', args, { encoding: 'utf8' }));
}

function listSources(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (!entry.isDirectory()) return SOURCE_PATTERN.test(entry.name) ? [entryPath] : [];
    return UNLINKED_DIRECTORY_PATTERN.test(entry.name) ? [] : listSources(entryPath);
  });
}

/** Lists the sources of React Native and of each autolinked pod. Pods from the CocoaPods registry are not included. */
export function listLinkedIosSources(): string[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const nativeConfig = nativeConfigSchema.parse(runAutolinking('react-native-config'));
  const directories = new Set([
    nativeConfig.reactNativePath,
    ...modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    ...Object.values(nativeConfig.dependencies).map(({ root }) => root),
  ]);
  return [...directories].flatMap(listSources);
}
