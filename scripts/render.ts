import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { composeIssue } from '@inkfold/core/composition/composeIssue';
import type { CompositionInput } from '@inkfold/core/composition/CompositionInput';
import { paperSizeSchema, paperStyleIdSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import { FakeMediaStore } from '../dev/fakes/FakeMediaStore';
import { getRenditionKey } from '../functions/src/media/mediaKeys';
import { renderContent } from '../functions/src/pdf/render/renderContent';
import { FIXTURE_CIRCLE_ID } from './fixtures/Fixture';
import { importFixture } from './fixtures/importFixture';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const USAGE = 'Usage: npm run render -- <fixture.json> <out.pdf> [--style classic] [--paper a4]';

const optionsSchema = z.object({ style: paperStyleIdSchema, paper: paperSizeSchema });
type Options = z.infer<typeof optionsSchema>;

const environmentSchema = z.object({
  WARMUP_FIXTURE: z.string().optional(),
  WARMUP_COUNT: z.coerce.number().int().min(1).default(1),
});

/** npm runs scripts in the project's root, and names the caller's directory in `INIT_CWD`. */
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

interface ImportedFixture {
  input: CompositionInput;
  mediaStore: FakeMediaStore;
}

function loadFixture(fixturePath: string, { style }: Options, mediaDirectory: string) {
  const input = importFixture(fixturePath, style, mediaDirectory);
  return { input, mediaStore: new FakeMediaStore(mediaDirectory, '') };
}

/** Returns the milliseconds from composition to the finished file. */
async function renderFixture(
  { input, mediaStore }: ImportedFixture,
  outputPath: string,
  { paper }: Options,
): Promise<number> {
  const startTime = performance.now();
  await renderContent(
    composeIssue(input),
    {
      paperSize: paper,
      loadPhoto: (key, size) => mediaStore.getBytes(getRenditionKey(FIXTURE_CIRCLE_ID, key, size)),
    },
    createWriteStream(outputPath),
  );
  return Math.round(performance.now() - startTime);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      style: { type: 'string', default: 'classic' },
      paper: { type: 'string', default: 'a4' },
    },
  });
  const [fixturePath, outputPath] = positionals.map(resolvePath);
  if (!fixturePath || !outputPath) throw new Error(USAGE);
  const options = optionsSchema.parse(values);

  const { WARMUP_FIXTURE: warmupPath, WARMUP_COUNT: warmupCount } = environmentSchema.parse(
    process.env,
  );
  await mkdir(path.dirname(outputPath), { recursive: true });
  const renderMs = await withTemporaryDirectory(async (directory) => {
    // Both imports come first, so that no subprocess runs between the warm-up and the timed render.
    const fixture = loadFixture(fixturePath, options, path.join(directory, 'timed'));
    if (warmupPath) {
      const warmup = loadFixture(resolvePath(warmupPath), options, path.join(directory, 'warmup'));
      for (let index = 0; index < warmupCount; index++) {
        await renderFixture(warmup, outputPath, options);
      }
    }
    return renderFixture(fixture, outputPath, options);
  });
  const maxRssMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(JSON.stringify({ renderMs, maxRssMb }));
}

main().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error);
  process.exitCode = 1;
});
