/** Returns the frequency ratio of an interval. */
export function convertCentsToRatio(cents: number): number {
  return 2 ** (cents / 1200);
}

/** `maxRatio` is above 1. A ratio avoids one logarithm per comparison. */
export function isWithinRatio(firstHz: number, secondHz: number, maxRatio: number): boolean {
  return firstHz <= secondHz * maxRatio && secondHz <= firstHz * maxRatio;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the lower median, which is always one of `values`, or 0 if there are none. */
export function getMedian(values: readonly number[]): number {
  const sorted = values.slice().sort((first, second) => first - second);
  return sorted[(sorted.length - 1) >> 1] ?? 0;
}

export function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}
