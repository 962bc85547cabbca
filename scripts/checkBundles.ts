// Builds the production bundles and prints their sizes. Fails if one holds a module from dev/ or
// test/, or if a phone bundle exceeds its budget.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { z } from 'zod';

import { DEV_OPERATOR } from '../dev/devOperator';
import { applyLocalEnvironment } from '../dev/environment';
import { runCommand } from '../dev/stack/processes';
import { bundleFunctions } from './bundleFunctions';

const NON_PRODUCTION_PATH = /^\/?(dev|test)\//;
/** Bytes of Hermes bytecode. Raise a budget only for growth that is worth its download. */
const BUDGET_BY_PLATFORM = { ios: 9_900_000, android: 9_600_000 };
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const PLACEHOLDER_SETTINGS = {
  ...parseEnv(readFileSync('dev/phone/build.env', 'utf8')),
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-inkfold',
  EXPO_PUBLIC_OPERATOR_NAME: DEV_OPERATOR.name,
  EXPO_PUBLIC_OPERATOR_ADDRESS: DEV_OPERATOR.postalAddress,
  EXPO_PUBLIC_OPERATOR_EMAIL: DEV_OPERATOR.email,
};

function requireProductionSources(
  bundleName: string,
  entryPath: string,
  sourcePaths: string[],
): void {
  if (!sourcePaths.includes(entryPath))
    throw new Error(`The sources of the ${bundleName} bundle lack ${entryPath}`);
  const violations = sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATH.test(sourcePath));
  if (violations.length > 0)
    throw new Error(`The ${bundleName} bundle holds ${violations.join(', ')}`);
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function countBytes(filePaths: string[]): number {
  return filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function checkAppBundles(outputDirectory: string): Promise<void> {
  await runCommand('npx', [
    'expo',
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ]);
  for (const [platform, budget] of Object.entries(BUDGET_BY_PLATFORM)) {
    const files = listFiles(path.join(outputDirectory, '_expo/static/js', platform));
    const sourcePaths = files
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => sourceMapSchema.parse(JSON.parse(readFileSync(file, 'utf8'))).sources);
    requireProductionSources(platform, '/index.ts', sourcePaths);
    const bytecodeFiles = files.filter((file) => file.endsWith('.hbc'));
    if (bytecodeFiles.length === 0) throw new Error(`The ${platform} export has no .hbc file`);
    const byteCount = countBytes(bytecodeFiles);
    console.log(`${platform} Hermes bytecode: ${formatSize(byteCount)} of ${formatSize(budget)}`);
    if (byteCount > budget)
      throw new Error(
        `The ${platform} bundle has ${byteCount} bytes, over its budget of ${budget}`,
      );
  }
  const assetFiles = listFiles(path.join(outputDirectory, 'assets'));
  console.log(`Fonts and images: ${formatSize(countBytes(assetFiles))}`);
}

async function main(): Promise<void> {
  applyLocalEnvironment();
  Object.assign(process.env, PLACEHOLDER_SETTINGS);
  const entryPath = 'functions/src/index.ts';
  requireProductionSources(
    'functions',
    entryPath,
    await bundleFunctions(entryPath, 'functions/lib/index.js'),
  );
  await checkAppBundles('build/export');
}

void main();
