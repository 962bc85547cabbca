import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { deflateSync, strToU8 } from 'fflate';
import { z } from 'zod';

import { HYPHENATION_LICENSES } from './hyphenationLicenses';

const OUTPUT_PATH = 'constants/generated/licenses.json';
const WORKSPACES = ['.', 'core', 'functions'];
const FONT_SCOPE = '@expo-google-fonts/';
const COPYRIGHT_LINE = /^.{0,2}(Copyright\s+(\(c\)|©|\d{4})|©|\(c\) \d{4}).*$/gim;

const manifestSchema = z.object({
  license: z.string().optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

function readManifest(directory: string) {
  const json = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return manifestSchema.parse(JSON.parse(json));
}

/** Returns the installed directory of each production dependency, by package name. */
function listDependencies(): Map<string, string> {
  const entries = WORKSPACES.flatMap((workspace) =>
    Object.keys(readManifest(workspace).dependencies)
      .filter((name) => !name.startsWith('@inkfold/'))
      .map((name): [string, string] => {
        const nestedDirectory = path.join(workspace, 'node_modules', name);
        return [name, existsSync(nestedDirectory) ? nestedDirectory : `node_modules/${name}`];
      }),
  );
  return new Map(entries.sort(([first], [second]) => first.localeCompare(second, 'en')));
}

function readLicenseFile(directory: string, pattern: RegExp): string {
  const fileName = readdirSync(directory).find((name) => pattern.test(name));
  return fileName ? readFileSync(path.join(directory, fileName), 'utf8').replace(/\r/g, '') : '';
}

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function reflowText(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/-{4,}|={4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

/** Names the licence of a package whose manifest has none. */
function identifyLicense(name: string, text: string): string {
  if (!text.includes('Redistribution and use in source and binary forms')) {
    throw new Error(`Package ${name} declares no license, and its license file is not a BSD one`);
  }
  return /endorse or promote/.test(reflowText(text)) ? 'BSD-3-Clause' : 'BSD-2-Clause';
}

function readPackage([name, directory]: [string, string]) {
  const isFont = name.startsWith(FONT_SCOPE);
  const text = readLicenseFile(directory, isFont ? /^LICENSE_FONT$/ : /^licen[cs]e/i);
  const fontName = name.slice(FONT_SCOPE.length).replace(/-/g, ' ');
  return {
    name: isFont ? fontName.replace(/\b(ibm|jp|kr|sc|\w)/g, (start) => start.toUpperCase()) : name,
    isFont,
    license: isFont ? 'OFL-1.1' : (readManifest(directory).license ?? identifyLicense(name, text)),
    copyright: (text.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n'),
    text: reflowText(text.replace(COPYRIGHT_LINE, '')),
  };
}

const packages = [
  ...[...listDependencies()].map(readPackage),
  ...HYPHENATION_LICENSES.map((entry) => ({
    ...entry,
    isFont: false,
    text: reflowText(entry.text ?? ''),
  })),
];

/** A package that ships no licence file gets the text of another package with the same licence. */
function getText({ name, license, text }: (typeof packages)[number]): string {
  const sibling = packages.find((other) => other.license === license && other.text !== '');
  if (text === '' && !sibling) throw new Error(`No text for license ${license} of package ${name}`);
  return text || (sibling?.text ?? '');
}

const texts = [...new Set(packages.map(getText))];
const entries = packages.map((entry) => {
  const { name, isFont, license, copyright } = entry;
  return { name, isFont, license, copyright, textIndex: texts.indexOf(getText(entry)) };
});
// The texts repeat each other, so they are compressed as one stream.
const deflatedTexts = Buffer.from(deflateSync(strToU8(JSON.stringify(texts)), { level: 9 }));
const licenses = { packages: entries, deflatedTexts: deflatedTexts.toString('base64') };
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 1)}\n`);
