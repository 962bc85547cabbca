import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import { z } from 'zod/v4';

import type { ColorScheme } from '@/constants/colors';
import type { WidgetContent } from '@/services/HomeWidget';

const hexColorSchema = z.templateLiteral(['#', z.string()]);
const widgetColorsSchema = z.object({
  background: hexColorSchema,
  text: hexColorSchema,
  muted: hexColorSchema,
  accent: hexColorSchema,
});
export type WidgetColors = z.infer<typeof widgetColorsSchema>;

/** Returns the paper's colours, narrowed to the hex type that Android widgets require. */
export function getWidgetColors(
  { styleId, accentColor }: Pick<WidgetContent, 'styleId' | 'accentColor'>,
  colorScheme: ColorScheme,
): WidgetColors {
  return widgetColorsSchema.parse(getPalette(styleId, colorScheme, accentColor));
}
