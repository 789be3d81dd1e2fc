// Where a sighting lies. A box is `{ x, y, width, height }` in the view's units, by its middle.

// iOS may give a linear code as the line that was scanned, which can be anywhere across its bars.
const THICKEST_LINE = 8;
const GROWN_SHAPE = 2 / 3;

/** The box of a camera event's `bounds`, or null when they are absent or empty. */
export function boxOf(bounds) {
  const { x, y } = bounds?.origin ?? {};
  const { width, height } = bounds?.size ?? {};
  const longer = Math.max(width, height);
  if (![x, y, width, height].every(Number.isFinite) || longer <= 0) return null;
  const grown = (side) => (side < THICKEST_LINE ? Math.max(side, longer * GROWN_SHAPE) : side);
  return { x: x + width / 2, y: y + height / 2, width: grown(width), height: grown(height) };
}

/** How far a point is from a box's edge; 0 inside it. */
export const gapBetween = (box, point) =>
  Math.hypot(
    Math.max(0, Math.abs(point.x - box.x) - box.width / 2),
    Math.max(0, Math.abs(point.y - box.y) - box.height / 2),
  );

export const inSamePlace = (one, other) =>
  gapBetween(one, other) === 0 || gapBetween(other, one) === 0;
