import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { redactIssueContent } from '@inkfold/core/removal/redactIssueContent';

import type { FunctionServices } from '../services/FunctionServices';
import { reviseIssues, type RevisionScope } from './reviseIssues';

/** Removes `target` from the issues. The preconditions of `reviseIssues` apply. */
export function redactIssues(
  services: FunctionServices,
  { target, ...scope }: RevisionScope & { target: RedactionTarget },
): Promise<void> {
  return reviseIssues(services, scope, (content) => redactIssueContent(content, [target]));
}
