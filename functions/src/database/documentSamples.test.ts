import { isPlainObject, mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import documents from '@/test/samples/v1/firestore.json';

import { createDatabase } from './Database';

/** Replaces each `{ $timestamp }` in `value` with the result of `convertTime`, which takes milliseconds. */
function decodeTimestamps(value, convertTime) {
  if (Array.isArray(value)) return value.map((item) => decodeTimestamps(item, convertTime));
  if (!isPlainObject(value)) return value;
  if (value.$timestamp) return convertTime(Date.parse(value.$timestamp));
  return mapValues(value, (fieldValue) => decodeTimestamps(fieldValue, convertTime));
}

/** Parses `fields` with the converter that the server uses for the collection of `path`. */
function parseDocument(path, fields) {
  const converters = new Map();
  const database = createDatabase({
    collection: (collectionPath) => ({
      withConverter: (converter) => converters.set(collectionPath, converter),
    }),
  });
  const segments = path.split('/');
  const id = segments.pop();
  if (segments.at(-1) === 'parts') database.getIssueParts(segments[1]);
  return converters.get(segments.join('/')).fromFirestore({ id, data: () => fields });
}

it.each(Object.entries(documents))('reads every value of %s of version 1', (path, sample) => {
  const fields = decodeTimestamps(sample, (milliseconds) => Timestamp.fromMillis(milliseconds));

  expect(parseDocument(path, fields)).toMatchObject(decodeTimestamps(sample, Number));
});
