import { once } from 'es-toolkit/function/once';

import type { IssueContent } from '../../issue/IssueContent';
import { createPuzzleSection, hasPuzzlePage } from '../articles/createPuzzleSection';
import type { LayoutContext } from '../LayoutContext';
import type { Page } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import { createSectionHeadingRow } from '../pages/createSectionHeadingRow';
import { drawNoteLines, getGapRect } from '../pages/fillers';
import {
  createPageBuilder,
  drawPageFooter,
  drawPageHeader,
  getPageHeaderHeight,
} from '../pages/headerFooter';
import { arrangeLargePrintPuzzles } from './arrangeLargePrintPuzzles';
import { createPuzzleArranger } from './arrangePuzzles';
import { createPuzzleMenu } from './createPuzzleMenu';
import { createRowsPanel, stackPanels, type Panel } from './Panel';

/** The smallest type, as a multiple of the body size, that is accepted to save a page. */
const MIN_SHARED_PAGE_SCALE = 0.89;
/** The longest clues and questions that any release has stored fit one page well above this. */
const MIN_OWN_PAGE_SCALE = 0.3;
/** On a shorter screen page, the page header names the section in place of a heading. */
const MIN_HEADED_PAGE_HEIGHT_EM = 32;
/** With this share of a screen page free, as under a countdown, the cards follow on that page. */
const MIN_SHARED_MENU_RATIO = 0.6;
/** Below this height, four cards under the heading would be smaller than a touch target. */
const MIN_SHARED_MENU_HEIGHT_EM = 20;

/** Lays out the puzzles after the last story: one page, or in Large Print as many as they need. */
export class PuzzleLayouter {
  private isPending: boolean;
  private isAnchored = false;
  /** One for each remaining page, once the first has been laid out. */
  private pagePanels: Panel[] | undefined;
  private readonly getHeadingPanel = once(() => {
    const section = createPuzzleSection(this.content, this.context.text);
    return createRowsPanel([createSectionHeadingRow(this.context, section)]);
  });
  private readonly arrangePuzzles: ReturnType<typeof createPuzzleArranger>;

  constructor(
    private readonly context: LayoutContext,
    private readonly content: IssueContent,
  ) {
    this.isPending = hasPuzzlePage(content);
    this.arrangePuzzles = createPuzzleArranger(context, content);
  }

  hasPages(): boolean {
    return this.isPending;
  }

  /** Returns the height that `drawBelow` needs in print, or null if that is more than `maxHeight`. */
  getSharedHeight(maxHeight: number): number | null {
    const { isScreen, isLargePrint, moduleGap } = this.context;
    if (!this.isPending || isScreen || isLargePrint) return null;
    const panel = this.arrangeHeadedPuzzles(maxHeight - moduleGap, MIN_SHARED_PAGE_SCALE);
    return panel && panel.minHeight + moduleGap + 1;
  }

  /** Draws all puzzles below `storiesBottom` on the last page of stories, if they fit. */
  drawBelow(builder: PageBuilder, storiesBottom: number): boolean {
    const { isLargePrint, moduleGap } = this.context;
    if (!this.isPending || isLargePrint) return false;
    const top = storiesBottom + moduleGap;
    const panel = this.findSharedPanel(this.getHeightBelow(top));
    if (!panel) return false;
    this.isPending = false;
    this.drawPanel(builder, panel, top);
    return true;
  }

  layoutPage(pageNumber: number): Page {
    const { context, content } = this;
    const builder = createPageBuilder(context, pageNumber);
    const top = context.frame.y + getPageHeaderHeight(context);
    this.pagePanels ??= this.listPagePanels(this.getHeightBelow(top));
    const panel = this.pagePanels.shift();
    if (!panel) throw new RangeError(`No puzzle fits on page ${pageNumber}`);
    this.isPending = this.pagePanels.length > 0;
    drawPageHeader(
      context,
      builder,
      content,
      this.hasHeading() ? '' : context.text.sections.puzzles,
    );
    this.drawPanel(builder, panel, top);
    drawPageFooter(context, builder, content);
    return builder.page;
  }

  private getHeightBelow(top: number): number {
    return this.context.frame.y + this.context.frame.height - top;
  }

  private hasHeading(): boolean {
    const { isLargePrint, frame, bodySize } = this.context;
    return !isLargePrint && frame.height >= MIN_HEADED_PAGE_HEIGHT_EM * bodySize;
  }

  private addHeading(panel: Panel): Panel {
    return stackPanels([this.getHeadingPanel(), panel], 0.7 * this.context.bodySize);
  }

  private arrangeHeadedPuzzles(height: number, minScale: number): Panel | null {
    const headingHeight = this.addHeading(createRowsPanel([])).minHeight;
    const panel = this.arrangePuzzles(height - headingHeight, minScale);
    return panel && this.addHeading(panel);
  }

  private findSharedPanel(height: number): Panel | null {
    const { context, content } = this;
    if (!context.isScreen) return this.arrangeHeadedPuzzles(height, MIN_SHARED_PAGE_SCALE);
    const fitsMenu =
      height >= MIN_SHARED_MENU_RATIO * context.frame.height &&
      height >= MIN_SHARED_MENU_HEIGHT_EM * context.bodySize;
    return fitsMenu ? this.addHeading(createPuzzleMenu(context, content)) : null;
  }

  private listPagePanels(height: number): Panel[] {
    const { context, content } = this;
    if (context.isScreen) {
      const menu = createPuzzleMenu(context, content);
      return [this.hasHeading() ? this.addHeading(menu) : menu];
    }
    if (context.isLargePrint) return arrangeLargePrintPuzzles(context, content, height);
    const panel = this.arrangeHeadedPuzzles(height, MIN_OWN_PAGE_SCALE);
    return panel ? [panel] : [];
  }

  private drawPanel(builder: PageBuilder, panel: Panel, top: number): void {
    const { context, content } = this;
    const { id, title } = createPuzzleSection(content, context.text);
    if (!this.isAnchored) builder.page.anchors.push({ kind: 'section', id, title, y: top });
    this.isAnchored = true;
    const height = Math.min(panel.maxHeight, this.getHeightBelow(top));
    panel.draw(builder, context.frame.x, top, height);
    if (!this.isPending)
      drawNoteLines(context, builder, getGapRect(context, top + height), 'weekly');
  }
}
