import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PaperStyleId } from '@inkfold/core/primitives';
import { getPalette } from '@inkfold/core/typesetting/paperStyles';

import { createPhoto, LEAD_STORY } from '../support/createFullIssue';
import { A4, createPost, layoutWeek, PHONE } from '../support/layoutWeek';
import { renderSvg } from './renderSvg';

const SHORT_POSTS = [
  createPost('trip', { body: 'best trip everrr', photos: [createPhoto('trip', 1200, 1600)] }),
  createPost('boiler', { body: 'Boiler broke again. Plumber says Thursday.' }),
  createPost('gate', { body: 'Sgt. Jones from next door has fixed the gate.' }),
  createPost('walk', {
    headline: 'Sunday Walk Ends in Cake',
    body: 'Eleven kilometres and one excellent bakery.',
    photos: ['hill', 'stile', 'cake'].map((key) => createPhoto(key, 1500, 1000)),
    captions: ['Tom would not go near the edge.'],
  }),
  createPost('table', {
    headline: 'League Table',
    body: 'Team\tP\tPts\nAshby Rovers\t12\t28\nMelton Town\t12\t26',
  }),
];

const SERIOUS_NEWS = createPost('peter', {
  kind: 'serious',
  body: 'Uncle Peter died on Tuesday. He was 79 and it was peaceful. We will miss him terribly.',
});

function getReferencePath(style: PaperStyleId): string {
  return path.join(__dirname, `${style}.svg`);
}

/** Returns two printed pages and a phone page of an ordinary week, and the front page of a sad one. */
export function renderReferencePages(style: PaperStyleId): string {
  const stories = [LEAD_STORY, ...SHORT_POSTS];
  const pages = [
    ...layoutWeek(stories, A4, { style }).slice(0, 2),
    ...layoutWeek(stories, PHONE, { style }).slice(0, 1),
    ...layoutWeek([SERIOUS_NEWS, ...SHORT_POSTS], A4, { style }).slice(0, 1),
  ];
  return renderSvg(pages, getPalette(style, 'print'));
}

export function readReferencePages(style: PaperStyleId): string {
  return readFileSync(getReferencePath(style), 'utf8');
}

export function writeReferencePages(style: PaperStyleId): void {
  writeFileSync(getReferencePath(style), renderReferencePages(style));
}
