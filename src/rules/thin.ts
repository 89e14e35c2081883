/** Keeps the ends, and of each group of points between them the one with the highest rank. */
export function thin<Point>(
  points: Point[],
  most: number,
  rank: (point: Point) => number = () => 0,
) {
  if (points.length <= most) return points;
  const inner = points.slice(1, -1);
  const groupSize = Math.ceil(inner.length / (most - 2));
  const kept = points.slice(0, 1);
  for (let start = 0; start < inner.length; start += groupSize) {
    const group = inner.slice(start, start + groupSize);
    kept.push(group.reduce((best, point) => (rank(point) > rank(best) ? point : best)));
  }
  return [...kept, ...points.slice(-1)];
}
