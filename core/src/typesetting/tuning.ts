/**
 * The numbers that decide between alternative layouts. A change here moves content in every issue,
 * back issues included. Dimensions that are only drawn, such as a rule's thickness, stay beside
 * their drawing code.
 *
 * - A cost is in percent of the page's frame: 1 equals leaving about 1% of the page blank.
 * - A penalty is a cost per area. `MODULE_COSTS.perPenaltyPercent` converts it.
 * - A length counts characters. An `Em` value is a multiple of the body font size.
 */

/** Bounds on the page search. Higher counts compare more layouts and take longer. */
export const SEARCH = {
  /** Partial pages that are kept after each round. */
  beamWidth: 4,
  /**
   * With at most `maxItemCount` items left, a wide page needs large photos to fill it, which the
   * narrow beam would drop. So few items make a wider one affordable.
   */
  shortQueue: { maxItemCount: 4, beamWidth: 24 },
  /** Bands that are kept for each main item, lowest cost first. */
  bandsPerMainItem: 10,
  /** Floating boxes that may be a band's main item. */
  floatingMainCount: 2,
  /** Modules that are evaluated for each item and span: as main item, in a side stack, and split. */
  mainModuleCount: 4,
  sideModuleCount: 3,
  splitModuleCount: 2,
  /** The search for a side stack is exponential in its module count. */
  maxStackModuleCount: 5,
  /** Below this available height, a headline with text under it does not fit. */
  minBandHeightEm: 3,
  /** Less than this fraction of a page may hold other articles in the middle of a picture story. */
  maxInterruptionRatio: 0.3,
  /** Items that are tried under a band's main item, beside a taller stack. */
  underMainCount: 3,
  /** A page filled to this ratio is not extended: stretched photos and gaps absorb the remainder. */
  fullPageRatio: 0.92,
};

/**
 * How far a page may depart from the queue's order. A narrow page is read from top to bottom, so
 * reordering costs more there than on a wide page of three columns.
 *
 * - `lookaheadCount`, `lookaheadLength`: the most items and text that are passed to the search. Each
 *   is more than one page can hold.
 * - `orderedCount`, `floatingCount`: items of each kind that one band chooses from.
 * - `mainCount`: how many of the ordered items may be the band's main item.
 * - `skipCost`: for each queue position that an item moves forward.
 * - `floatingCost`: for placing a floating box before its section.
 */
export const QUEUE_LIMITS = {
  wide: {
    lookaheadCount: 36,
    lookaheadLength: 25_000,
    orderedCount: 6,
    floatingCount: 5,
    mainCount: 3,
    skipCost: 0.4,
    floatingCost: 0,
  },
  narrow: {
    lookaheadCount: 10,
    lookaheadLength: 6000,
    orderedCount: 3,
    floatingCount: 3,
    mainCount: 2,
    skipCost: 5,
    floatingCost: 7,
  },
};

/** How far a gap may grow without cost, as a multiple of `moduleGap`. More reads as blank space. */
export const MAX_GAP_SCALE = { betweenBands: 1.3, inStack: 1.5 };

/** The cost of a blank rectangle, for each percent of the page that it covers. */
export const BLANK_COSTS = {
  /** The quadratic term, which makes one large blank cost more than several small ones. */
  quadratic: 0.3,
  /** In print, each squared percent above `maxPrintPercent` adds `printExcess`: a near prohibition. */
  maxPrintPercent: 8,
  printExcess: 8,
  /** A narrow page may end early, which looks better than a photo that is scaled down to fill it. */
  narrowPageBottom: { linear: 0.3, quadratic: 0.022 },
  /** Under the last article, a blank appears intentional. In print, larger photos still look better. */
  lastPage: { print: { linear: 1.2, quadratic: 0.04 }, screen: { linear: 0.25, quadratic: 0 } },
  /** A large filler is mostly ruled lines, which read as blank space. */
  filler: { linear: 1.5, quadratic: 0.04 },
  /** Without a filler, a blank under the bands costs at most this multiple: less than an empty column. */
  unfilledFactor: 3,
  /** Balanced columns differ by up to one line, so this much at a column's end is free. */
  columnToleranceEm: 1.5,
};

export const PAGE_COSTS = {
  /** For a band with the same shape as the band above it, so that a wide page varies. */
  repeatedBand: 2,
  /** For each floating box left unplaced. Otherwise the boxes accumulate on the last pages. */
  pendingBox: 2,
  /** For a wide front page whose only story is the lead. */
  singleStoryFrontPage: 28,
  /** Reserves the call for stories for large blanks. `BLANK_COSTS.filler` keeps it small. */
  filler: 45,
  /** For serious news and a light article on one wide page, though other articles separate them. */
  mixedTones: 30,
  /**
   * When at most `maxItemCount` items remain and would fill less than `minPercent` of the last page,
   * each missing percent costs `perPercent`. This favours fitting them in or moving more to that page.
   */
  underfullLastPage: { maxItemCount: 3, minPercent: 60, perPercent: 0.9 },
};

export const BAND_COSTS = {
  /** For each column by which the lead's span differs from the style's. */
  leadSpan: 28,
  /** Multiplies `leadSpan` for a lead that is too narrow, and so no longer dominates the page. */
  narrowLeadFactor: 2,
  /** For the columns beside a Sudoku, when the call for stories fills them. */
  fillerBesidePuzzle: 10,
  /** For another story's photo across a page of serious news, to which it would seem to belong. */
  widePhotoOnSoberPage: 70,
  /** For a band between two parts of a picture story. */
  interruption: 15,
  /** For columns beside the main item that hold nothing, in addition to their blank cost. */
  emptyStack: { print: 80, screen: 1000 },
  /** For an article other than a box in a sidebar that the style reserves for boxes. */
  sidebarStory: 14,
};

/** Continuing an article on the next page. */
export const SPLIT = {
  /** Few stories fit a narrow page whole, so a split costs less there. */
  costs: { wide: 14, narrow: 9 },
  /** Readers expect a split only in a story of `minLongRowCount` rows; any other costs this multiple. */
  shortArticleFactor: 2.5,
  minLongRowCount: 16,
  /** With less of the page available, the article starts on the next page. */
  minHeightRatio: 0.18,
  /** Briefs that need less of a page are not split. */
  minBriefsHeightRatio: 0.5,
  /** The figure shrinks to leave this many rows in each column. */
  targetRowsPerColumn: 3,
  /** No part has fewer rows, so that no single line is left on either page. */
  minRowCount: 2,
  /** A text with fewer rows, such as a caption, stays with its headline and photo. */
  minBodyRowCount: 6,
};

export const MODULE_COSTS = {
  /** The cost of one percent of the page at penalty 1. */
  perPenaltyPercent: 0.16,
  /**
   * A penalty counts for at least this percent of the page, so that shrinking photos does not pay.
   * `large` applies to the lead, and to any photo on a narrow page.
   */
  minPenaltyPercent: { large: 40, perPhoto: 5 },
  /** Fewer than `minRowsUnderInset` rows under an inset photo can be mistaken for its caption. */
  orphanRows: 8,
  minRowsUnderInset: 3,
  /** Text beside a photo is at least this fraction of its height, so that no panel stays empty. */
  minSideTextRatio: 0.6,
  /** On a wide page, the frame of serious news can grow by this much. */
  noticeStretchEm: 6,
};

export const PENALTIES = {
  /** Multiplies the penalty of the lead's figure, which is the largest element of the front page. */
  leadFigureFactor: 4,
  /** The lead's headline should span its module, not share the width with the photo. */
  sideBySideLead: 1.5,
  /** An inset photo follows the headline, which contradicts a style with `isPhotoFirst`. */
  insetLead: 3,
  /** For each column that a poem or a list of short lines leaves empty. */
  shortLines: 4,
  /** A table whose cells wrap. */
  narrowTable: 6,
  /** Multiplies the penalty of a photo above its preferred size, where it competes with the lead. */
  oversizedPhotoFactor: 2,
  /** Photos of similar size look like a contact sheet. */
  noMainPhoto: 5,
  /** Short text across several columns. Stories tolerate it better than notes; a figure fills the width. */
  sparseText: { story: 0.6, other: 1.6, withFigure: 0.1 },
  /** A photo whose shorter side is below `PHOTOS.minSide`. */
  undersizedPhoto: 8,
  /** Multiplies the share of its width that a scaled-down photo arrangement leaves blank. */
  scaledArrangement: 4,
  /** Puzzle cells below their preferred size cannot be written in. */
  undersizedGrid: 25,
};

/** The body lengths that select an article's templates. */
export const BODY_LENGTHS = {
  /** Text of this length for each column has no `sparseText` penalty. */
  fullColumn: 90,
  /** A line of up to this length fits one column. */
  maxShortLine: 45,
  /** Shorter text cannot flow around an inset photo. */
  minInset: 130,
  /** From this length, a story is justified, and has a byline and a drop cap. */
  minRunningText: 200,
  /** Up to this length, a post without a headline is a brief or a picture's caption. */
  maxBrief: 180,
  /** Up to this length, the body may be one enlarged column across its module. */
  maxShort: 380,
  /** Longer text would be much taller than the figure beside it. */
  maxSideBySide: 760,
};

/** With fewer rows, adjacent columns are misread as one line. */
export const MIN_ROWS_PER_COLUMN = 4;

export const PHOTOS = {
  /** One photo's preferred share of a wide page, by article variant. The lead's is the largest. */
  areaRatios: {
    lead: 0.34,
    story: 0.15,
    short: 0.15,
    picture: 0.18,
    series: 0.18,
    notice: 0.1,
    quote: 0.1,
    note: 0.1,
    box: 0.09,
    briefs: 0,
    table: 0,
  },
  /** A narrow page holds about one article, so each photo gets a larger share. */
  narrowPageAreaRatio: 0.42,
  /** Each of n photos prefers 1 / n ** this of the area, so more photos get more area in total. */
  countExponent: 0.6,
  /** A figure leaves a third of the page for its headline and the start of its text. */
  maxHeightRatio: 0.66,
  /** Cropping may remove just under 10%, which absorbs height differences between columns. */
  minVisibleRatio: 0.901,
  /** A photo beyond this ratio is a panorama or a long screenshot, and is not cropped. */
  maxCroppedAspectRatio: 2.1,
  /** In points: one inch, below which faces are hard to recognise. */
  minSide: 72,
  /** 130 dpi in print, with a margin for the rounding of a rendition's size. */
  minPixelsPerPoint: { print: 132 / 72, screen: 1 },
  /** The main photo has at least this multiple of any other's area. */
  minMainAreaRatio: 1.7,
  /** The share of a module's width that the second of two photos takes, beside or under the first. */
  secondWidthRatio: { beside: 0.36, below: 0.42 },
  /** The narrowest text beside or under the second of two photos. */
  minPairTextWidthEm: 10,
  /** A narrower caption has one or two words a line. */
  minCaptionWidthEm: 9,
  /** Full-width arrangements that are kept for each figure. Each multiplies the template count. */
  arrangementCount: 3,
};

/** Limits of justification. A line that exceeds them stays ragged. */
export const JUSTIFICATION = {
  /** Word spaces, as multiples of their natural width. Tracking starts above `untrackedSpace`. */
  minSpace: 0.75,
  untrackedSpace: 1.35,
  looseSpace: 1.9,
  maxSpace: 2.5,
  /** In em. More tracking makes a line visibly lighter or darker than its neighbours. */
  minTracking: -0.018,
  maxTracking: 0.03,
  /** Letters this much wider or narrower look the same, and save hyphens. A screen would blur them. */
  maxPrintExpansion: 0.03,
  /** A paragraph with a larger share of short lines is ragged throughout. */
  maxShortLineRatio: 0.15,
};

/** Line breaking has its own scale: a line whose spaces reach `looseSpace` costs 100. */
export const LINE_COSTS = {
  /** For each line, so that fewer lines win a tie. A heading rarely gains a line to even them out. */
  line: 10,
  balancedLine: 300,
  /** By break kind. A forced break splits a word between any two graphemes, so it is the last choice. */
  breaks: { space: 0, legal: 5, syllable: 8, address: 35, opaque: 50, hyphen: 600, forced: 950 },
  /** For a break after a title or an ordinal, or before a unit or punctuation. Below a hyphen's, so it adds few hyphens. */
  boundSpace: 300,
  /** For a hyphen on two consecutive lines, or before the last line. */
  repeatedHyphen: 35,
  /** For a last line that holds only a signature. */
  orphanSignature: 30,
  /** For a break between the words of a signature. */
  splitSignature: 300,
  /** Multiplies the squared unused share of a ragged line, which evens out the line lengths. */
  ragged: 250,
  /** For a line between `looseSpace` and `maxSpace`, and for one that cannot be justified at all. */
  looseLine: 400,
  shortLine: 4000,
};
