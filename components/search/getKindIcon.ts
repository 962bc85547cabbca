import { POST_KINDS } from '@inkfold/core/posts/postKinds';
import type { SearchKind } from '@inkfold/core/search/SearchDocument';

import type { IconName } from '@/constants/IconName';

export function getKindIcon(kind: SearchKind): IconName {
  switch (kind) {
    case 'letter':
      return 'email-outline';
    case 'answer':
      return 'comment-text-outline';
    case 'question':
      return 'comment-question-outline';
    default:
      return POST_KINDS[kind].icon;
  }
}
