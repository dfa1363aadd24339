type VerticalRange = { top: number; height: number };

const MARGIN = 8;

/**
 * Returns the scroll offset that centers `target`, or that shows its top if it is taller than
 * `viewport`. Returns null if it is already visible or the viewport has no size yet.
 */
export function calculateRevealOffset(
  target: VerticalRange,
  viewport: VerticalRange,
): number | null {
  const isVisible =
    target.top >= viewport.top && target.top + target.height <= viewport.top + viewport.height;
  if (isVisible || viewport.height === 0) return null;
  const spaceAbove = Math.max(MARGIN, (viewport.height - target.height) / 2);
  return Math.max(0, target.top - spaceAbove);
}
