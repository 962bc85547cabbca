// `npm run references`: rewrites test/reference/*.svg after an intended change of the layout.
import { paperStyleIdSchema } from '@inkfold/core/primitives';

import { writeReferencePages } from '../test/reference/referencePages';

for (const style of paperStyleIdSchema.options) writeReferencePages(style);
