// A percentage cell holds a fraction. Scaling adds binary rounding error (0.57 * 100 is below 57),
// which would move a score that is exactly on a threshold to the worse grade.
const SIGNIFICANT_DIGIT_COUNT = 14

export function convertToFraction(percentage: number): number {
  return Number((percentage / 100).toPrecision(SIGNIFICANT_DIGIT_COUNT))
}

export function convertToPercentage(fraction: number): number {
  return Number((fraction * 100).toPrecision(SIGNIFICANT_DIGIT_COUNT))
}
