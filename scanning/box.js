// Where a sighting lies. A box is `{ x, y, width, height }` in the view's units, by its middle.

// iOS may give a linear code as the line that was scanned, which can be anywhere across its bars.
const THICKEST_LINE = 8;
const GROWN_SHAPE = 2 / 3;
// How far a label's middle wanders between frames. Stacked barcodes lie farther apart than this.
const WANDER = { share: 1 / 4, mostAcross: 20 };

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

/** True if either box holds the other's middle. The boxes of stacked barcodes can do that too. */
export const overlap = (one, other) => gapBetween(one, other) === 0 || gapBetween(other, one) === 0;

/** True if the middles of two linear codes are nearly equal: strictly so across the label. */
export function inSamePlace(one, other) {
  const width = Math.max(one.width, other.width);
  const height = Math.max(one.height, other.height);
  const leeway = (side, otherSide) =>
    Math.min(side * WANDER.share, side > otherSide ? Infinity : WANDER.mostAcross);
  return (
    Math.abs(one.x - other.x) <= leeway(width, height) &&
    Math.abs(one.y - other.y) <= leeway(height, width)
  );
}
