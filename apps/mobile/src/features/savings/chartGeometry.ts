export const CHART_HEIGHT = 140;
/** Leaves room for the marker at the edges. */
export const CHART_INSET = 6;

export type Coordinate = { x: number; y: number };

/** Spreads `values` across `width`, on a scale from zero to the highest of them. */
export function getCoordinates(values: number[], width: number): Coordinate[] {
  const highestValue = Math.max(1, ...values);
  const step = (width - 2 * CHART_INSET) / Math.max(1, values.length - 1);
  return values.map((value, index) => ({
    x: CHART_INSET + index * step,
    y: CHART_INSET + (1 - value / highestValue) * (CHART_HEIGHT - 2 * CHART_INSET),
  }));
}

export function buildLinePath(coordinates: Coordinate[]): string {
  return `M${coordinates.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function findNearestIndex(x: number, width: number, pointCount: number): number {
  const fraction = (x - CHART_INSET) / (width - 2 * CHART_INSET);
  return Math.round(Math.min(1, Math.max(0, fraction)) * (pointCount - 1));
}
