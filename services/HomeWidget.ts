import { paperStyleIdSchema } from '@inkfold/core/primitives';
import { z } from 'zod/v4';

/** Translated and formatted, because a widget cannot run the app's code. Absent parts are empty. */
export const widgetContentSchema = z.object({
  masthead: z.string(),
  styleId: paperStyleIdSchema,
  accentColor: z.string().optional(),
  issueNumber: z.string(),
  /** The lead headline, or the message of an empty or signed-out state. */
  headline: z.string(),
  nextPublication: z.string(),
  /** A JPEG. */
  photoBase64: z.string(),
  /** The link that a tap opens. */
  url: z.string(),
  /** What iOS shows from `publishAt` on, because a push does not start an app that the user has quit. */
  dueIssue: z
    .object({
      publishAt: z.number(),
      issueNumber: z.string(),
      headline: z.string(),
      url: z.string(),
    })
    .nullable()
    .default(null),
});
export type WidgetContent = z.infer<typeof widgetContentSchema>;

export interface HomeWidget {
  /** Call it at module scope: Android starts the bundle without any UI to draw a widget. */
  initialize(defaultContent: WidgetContent): void;
  /** Replaces all that the widgets store and show. */
  setContent(content: WidgetContent): Promise<void>;
}
