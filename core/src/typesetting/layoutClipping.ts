import type { IssueContent, Story } from '../issue/IssueContent';
import type { Article, Block } from './articles/Article';
import { wrapArticles } from './articles/createArticle';
import { listStoryArticles } from './articles/listStoryArticles';
import { createLayoutContext } from './LayoutContext';
import type { LayoutOptions } from './LayoutOptions';
import type { Page } from './Page';
import { PageBuilder } from './PageBuilder';
import { createSingleBand } from './pages/Band';
import { drawBands } from './pages/drawBands';
import { drawMasthead } from './pages/drawMasthead';
import { drawPageFrame } from './pages/headerFooter';
import { createArticleItem } from './pages/LayoutItem';
import { listLayoutArticles } from './pages/listLayoutArticles';

export interface ClippingOptions extends Pick<LayoutOptions, 'style' | 'hasExpiredPhotos'> {
  width: number;
  pixelRatio: number;
}

/** The proportions of the page against which photos are sized. */
const NOMINAL_HEIGHT_RATIO = 2.2;

/** A brief has no tap target of its own here, and so no space for a heart button. */
function omitTargets(article: Article): Article {
  const blocks = article.blocks.flatMap((block): Block[] => {
    if (block.kind !== 'text') return [block];
    return block.medium === 'screen' ? [] : [{ ...block, target: undefined }];
  });
  return { ...article, blocks, target: null };
}

/**
 * Lays out the masthead and one story, or the parts of one picture story, on a page that is as tall
 * as they need. The story has the form that it has inside an issue.
 */
export function layoutClipping(
  content: IssueContent,
  stories: readonly Story[],
  { width, pixelRatio, ...options }: ClippingOptions,
): Page {
  const height = NOMINAL_HEIGHT_RATIO * width;
  const context = createLayoutContext(content, {
    ...options,
    geometry: { medium: 'screen', width, height, textScale: 1, pixelRatio },
  });
  const { frame, columnCount } = context;
  const builder = new PageBuilder(1, width, height);
  const articles = [...listStoryArticles(stories, content)].flatMap((article) =>
    listLayoutArticles(context, omitTargets(article), false),
  );
  const isSober = articles[0]?.tone === 'serious';
  const top = drawMasthead(context, builder, content, { boxes: {}, isSober });
  const section = wrapArticles({ id: 'clipping', title: '', placement: 'news' }, articles);
  const bands = articles.map((article) => {
    const item = createArticleItem(context, section, article, false);
    const [module] = item.getModules(columnCount);
    if (!module) throw new Error(`Article ${article.id} has no module for span ${columnCount}`);
    const { minHeight, maxHeight, template } = module;
    const moduleHeight = (minHeight + maxHeight - template.maxSlack) / 2;
    return createSingleBand(item, { ...module, minHeight: moduleHeight, maxHeight: moduleHeight });
  });
  const { bottom } = drawBands(context, builder, bands, { top, height: Infinity }, () => undefined);
  builder.page.height = Math.ceil(bottom + frame.x);
  drawPageFrame(context, builder);
  return builder.page;
}
