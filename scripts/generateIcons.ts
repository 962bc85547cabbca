// `npm run icons`: writes the outline of each Material Design icon whose name the app's source holds.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as materialIcons from '@mdi/js';

const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'core/src/posts'];
const OUTPUT_PATH = 'constants/generated/iconPaths.json';
const STRING_LITERAL = /['"]([a-z][a-z0-9-]*)['"]/g;

/** Returns `mdiCogOutline` for `cog-outline`. */
function getExportName(iconName: string): string {
  return `mdi-${iconName}`.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) =>
    path.join(directory, name),
  ),
).filter((sourcePath) => /(?<!\.test)\.tsx?$/.test(sourcePath));
const literals = sourcePaths.flatMap((sourcePath) =>
  [...readFileSync(sourcePath, 'utf8').matchAll(STRING_LITERAL)].map(([, text = '']) => text),
);
const pathsByExportName = new Map(Object.entries(materialIcons));
const entries = [...new Set(literals)]
  .sort()
  .map((name) => [name, pathsByExportName.get(getExportName(name))]);

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
// `JSON.stringify` omits the literals that name no icon, because their value is undefined.
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
