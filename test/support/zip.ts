import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import yauzl from 'yauzl';

/** Returns the bytes of each entry of a ZIP by its path, in the order of the ZIP. */
export async function readZip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { strictFileNames: true });
  const entries = await new Promise((resolve, reject) => {
    const list = [];
    zip.on('entry', (entry) => list.push(entry));
    zip.on('end', () => resolve(list)).on('error', reject);
  });
  const openEntry = promisify(zip.openReadStream.bind(zip));
  const files = {};
  for (const entry of entries) files[entry.fileName] = await buffer(await openEntry(entry));
  return files;
}
