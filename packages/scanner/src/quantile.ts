// Quantiles that are always one of the values, never a blend of two.

/** For each share, the first value that has more than that share of the values at or below it. */
export function quantiles(values: ArrayLike<number>, shares: number[]): number[] {
  const sorted = new Float64Array(values).sort();
  return shares.map((share) => sorted[Math.floor(share * sorted.length)]);
}

export const quantile = (values: ArrayLike<number>, share: number): number =>
  quantiles(values, [share])[0];

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

/** The first value that has at least this share of the weight at or below it; 0 with no items. */
export function quantileBy<Item>(
  items: Item[],
  share: number,
  valueOf: (item: Item) => number,
  weightOf: (item: Item) => number = () => 1,
): number {
  const sorted = items
    .map((item) => ({ value: valueOf(item), weight: weightOf(item) }))
    .sort((a, b) => a.value - b.value);
  let remaining = share * sorted.reduce((sum, { weight }) => sum + weight, 0);
  return sorted.find(({ weight }) => (remaining -= weight) <= 0)?.value ?? 0;
}
