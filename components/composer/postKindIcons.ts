import type { PostKind } from '@inkfold/core/documents/post';

import type { IconName } from '@/constants/IconName';

export const POST_KIND_ICONS: Record<PostKind, IconName> = {
  story: 'text',
  recipe: 'chef-hat',
  photo: 'camera-outline',
  project: 'flag-outline',
  applause: 'hand-clap',
  event: 'calendar-star',
  wish: 'heart-outline',
  memory: 'book-open-page-variant-outline',
  cartoon: 'brush',
  comic: 'brush',
};
