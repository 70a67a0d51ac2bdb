/** Path data counts tenths of a point, because Hermes formats integers much faster than fractions. */
export const PATH_UNITS_PER_POINT = 10;

export function formatPathPoint(x: number, y: number): string {
  return Math.round(x * PATH_UNITS_PER_POINT) + ' ' + Math.round(y * PATH_UNITS_PER_POINT);
}

/** Returns the commands that draw a circle around the current point. */
export function formatRelativeCircle(radiusInPoints: number): string {
  const radius = Math.round(radiusInPoints * PATH_UNITS_PER_POINT);
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}
