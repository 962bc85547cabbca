import type { Circle } from '@inkfold/core/documents/circle';
import type { TextFieldName } from '@inkfold/core/posts/getPostValidationError';
import type { MatchFieldName } from '@inkfold/core/posts/matchResult';

import type { ScrollTargets } from '@/hooks/ui/useScrollTargets';

export type ComposerTargets = ScrollTargets<TextFieldName | 'photos' | 'photoCaptions'>;

/** The fields that take dictated as well as typed text. */
export type TypedFieldName = Exclude<TextFieldName, 'eventTime' | MatchFieldName>;

export interface FieldProps {
  draftId: string;
  circle: Circle;
  targets: ComposerTargets;
  onFocusField(name: TypedFieldName): void;
}
