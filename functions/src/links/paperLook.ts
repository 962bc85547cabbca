import { readFile } from 'node:fs/promises';

import type { PaperStyleId } from '@inkfold/core/primitives';
import { FONTS, type FontId } from '@inkfold/core/typesetting/fonts';
import { PAPER_STYLES, type PaperStyle } from '@inkfold/core/typesetting/paperStyles';

import type { PageRoute } from './PageRoute';

const MASTHEAD_RULES: Record<PaperStyle['mastheadStyle'], string> = {
  boxes: '.masthead{font-size:min(2.75rem,12vw)}',
  band: '.masthead{margin:-20px -20px 0;padding:20px 36px;border:0;background:var(--band);color:#fff;font-size:min(2.75rem,12vw);line-height:1}',
  logo: '.masthead{padding-left:0;border-bottom:3px solid var(--kicker);color:var(--kicker);font-size:min(2rem,9vw);text-align:left}',
  keepsake:
    '.masthead{padding-bottom:.75rem;border-bottom:4px double var(--kicker);color:var(--kicker);font-size:min(2.875rem,13vw);line-height:1}',
  display: '.masthead{border-bottom:2px solid var(--page-text);color:var(--kicker);line-height:1}',
  plain: '.masthead{border-bottom:3px solid}',
};

function getFontFace(family: string, fontId: FontId): string {
  return `@font-face{font-family:${family};src:url(/fonts/${fontId}.ttf);font-display:swap}`;
}

/** Returns the CSS that sets a sheet's masthead, headline and accent in a paper's style. */
export function getPaperStylesheet(styleId: PaperStyleId): string {
  const { fonts, colors, mastheadStyle, isUppercase, headlineScale } = PAPER_STYLES[styleId];
  return `
${getFontFace('Masthead', fonts.masthead)}
${getFontFace('Headline', fonts.headline)}
:root{--kicker:${colors.accent};--band:${colors.accent}}
@media (prefers-color-scheme:dark){:root{--kicker:${colors.darkAccent}}}
.masthead,h1{font-weight:400;text-transform:${isUppercase ? 'uppercase' : 'none'}}
.masthead{font-family:Masthead,var(--serif)}
h1{font-family:Headline,var(--serif);font-size:calc(min(1.75rem,12vw)*${headlineScale});line-height:1.1}
${MASTHEAD_RULES[mastheadStyle]}
`;
}

const FONT_FACES = new Map(Object.entries(FONTS));

export const FONT_ROUTE: PageRoute = {
  method: 'GET',
  path: /^\/fonts\/(?<fontId>\w+)\.ttf$/,
  async handle({ params }) {
    const face = FONT_FACES.get(params.fontId ?? '');
    if (!face) return null;
    const specifier = `@expo-google-fonts/${face.packageName}/${face.file}`;
    const bytes = await readFile(require.resolve(specifier));
    return { kind: 'file', contentType: 'font/ttf', bytes, isPublic: true };
  },
};
