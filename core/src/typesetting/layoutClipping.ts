import type { IssueContent, Story } from '../issue/IssueContent';
import { wrapArticles } from './articles/createArticle';
import { createStoryArticle } from './articles/createStoryArticle';
import { createLayoutContext } from './LayoutContext';
import type { LayoutOptions } from './LayoutOptions';
import { drawModule } from './modules/drawModule';
import type { Page } from './Page';
import { PageBuilder } from './PageBuilder';
import { drawMasthead } from './pages/drawMasthead';
import { drawPageFrame } from './pages/headerFooter';
import { createArticleItem } from './pages/LayoutItem';

export interface ClippingOptions extends Pick<LayoutOptions, 'style' | 'hasExpiredPhotos'> {
  width: number;
  pixelRatio: number;
}

/** The proportions of the page against which photos are sized. */
const NOMINAL_HEIGHT_RATIO = 2.2;

/** Lays out the masthead and one story on a page that is as tall as they need. */
export function layoutClipping(
  content: IssueContent,
  story: Story,
  { width, pixelRatio, ...options }: ClippingOptions,
): Page {
  const height = NOMINAL_HEIGHT_RATIO * width;
  const context = createLayoutContext(content, {
    ...options,
    geometry: { medium: 'screen', width, height, textScale: 1, pixelRatio },
  });
  const { frame, columnCount } = context;
  const builder = new PageBuilder(1, width, height);
  const top = drawMasthead(context, builder, content, []);
  const article = { ...createStoryArticle(story, context.text), target: null };
  const section = wrapArticles({ id: 'clipping', title: '', placement: 'news' }, [article]);
  const [module] = createArticleItem(context, section, article, true).getModules(columnCount);
  if (!module) throw new Error(`Story ${story.id} has no module for span ${columnCount}`);
  const moduleHeight = (module.minHeight + module.maxHeight) / 2;
  drawModule(context, builder, article, module, { ...frame, y: top, height: moduleHeight });
  builder.page.height = Math.ceil(top + moduleHeight + frame.x);
  drawPageFrame(context, builder);
  return builder.page;
}
