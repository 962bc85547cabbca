import dayjs from 'dayjs';

import type { IssueContent } from '../../issue/IssueContent';
import { listBlockPassages, type Article } from '../articles/Article';
import { HOLIDAY_ID, WEATHER_ID } from '../articles/listNoticeSections';
import { drawIcon } from '../figures/icons';
import type { LayoutContext } from '../LayoutContext';
import type { PageBuilder } from '../PageBuilder';
import { createTextRows } from '../text/createTextRows';
import { decorateFirstRow, drawRows, measureRows, type Row } from '../text/Row';
import { createKickerStyle, createTextStyle } from '../textStyles';

/** The boxes on either side of the paper's title. */
export interface MastheadBoxes {
  left?: Article;
  right?: Article;
}

export const BOX_WIDTH_RATIO = 0.17;
const BIRTHDAYS_ID = 'calendar/birthdays';
const BIRTHDAY_RANGE_DAYS = 7;
/** A long name is set smaller until its box is no taller than the title. */
const TEXT_SCALES = [1, 0.85, 0.7, 0.55];

/** Returns the week's next birthday. It has the id of the box of all birthdays only if it replaces that. */
function findBirthday({ text }: LayoutContext, content: IssueContent, articles: Article[]) {
  const article = articles.find(({ id }) => id === BIRTHDAYS_ID);
  const birthdays = content.calendar.filter(({ kind }) => kind === 'birthday');
  const index = birthdays.findIndex(({ date }) => {
    const dayCount = dayjs(date).diff(content.date, 'day');
    return dayCount >= 0 && dayCount < BIRTHDAY_RANGE_DAYS;
  });
  const [headline, ...details] = (article?.blocks ?? []).filter((block) =>
    listBlockPassages(block)[0]?.id.startsWith(`${BIRTHDAYS_ID}/${index}/`),
  );
  if (!article?.kicker || headline?.kind !== 'text') return undefined;
  return {
    ...article,
    id: birthdays.length === 1 ? BIRTHDAYS_ID : 'nextBirthday',
    kicker: { ...article.kicker, text: text.birthday },
    headline: headline.passage,
    blocks: details,
  };
}

/** Chooses among the floating `articles`. A birthday outranks the countdown; neither suits serious news. */
export function selectMastheadBoxes(
  context: LayoutContext,
  content: IssueContent,
  articles: Article[],
  isSober: boolean,
): MastheadBoxes {
  const left = articles.find(({ id }) => id === WEATHER_ID);
  if (isSober) return { left };
  const holiday = articles.find(({ id }) => id === HOLIDAY_ID);
  return { left, right: findBirthday(context, content, articles) ?? holiday };
}

function createBoxRows(
  context: LayoutContext,
  { icon, kicker, headline, blocks }: Article,
  align: 'left' | 'right',
  scale: number,
): Row[] {
  const { frame, bodySize } = context;
  const width = BOX_WIDTH_RATIO * frame.width;
  const valueStyle = createTextStyle(context, 'bold', 1.25 * bodySize * scale, { align });
  const detailStyle = createTextStyle(context, 'body', 0.8 * bodySize, { align, leading: 1.15 });
  const size = valueStyle.lineHeight;
  const valueRows = createTextRows(headline, valueStyle, width, { inset: icon ? 1.2 * size : 0 });
  return [
    ...createTextRows(kicker, createKickerStyle(context, { align }), width),
    ...decorateFirstRow(valueRows, (builder, x, y) => {
      if (icon) drawIcon(builder, icon, { x, y, size }, 'text');
    }),
    ...blocks
      .flatMap(listBlockPassages)
      .flatMap((passage) => createTextRows(passage, detailStyle, width)),
  ];
}

/** Draws the boxes at the top of the frame, centred in `height`. */
export function drawMastheadBoxes(
  context: LayoutContext,
  builder: PageBuilder,
  boxes: MastheadBoxes,
  height: number,
): void {
  const { frame } = context;
  for (const side of ['left', 'right'] as const) {
    const article = boxes[side];
    if (!article) continue;
    let rows: Row[] = [];
    for (const scale of TEXT_SCALES) {
      rows = createBoxRows(context, article, side, scale);
      if (measureRows(rows) <= height) break;
    }
    const x = side === 'left' ? frame.x : frame.x + (1 - BOX_WIDTH_RATIO) * frame.width;
    drawRows(builder, rows, x, frame.y + (height - measureRows(rows)) / 2);
  }
}
