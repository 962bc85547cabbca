import type { Template } from './Template';

/** Returns `template` mirrored if most of its body runs from right to left, and otherwise unchanged. */
export function applyDirection(template: Template): Template {
  const { body, columns, columnWidth, figureX, figureWidth } = template;
  if (columns.length === 1) return template;
  if (2 * body.filter((row) => row.isRightToLeft).length <= body.length) return template;
  const width = template.width - 2 * template.padding.x;
  return {
    ...template,
    figureX: width - figureX - figureWidth,
    columns: columns.map((column) => ({ ...column, x: width - column.x - columnWidth })),
  };
}
