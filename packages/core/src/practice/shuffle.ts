/** Returns a number in [0, 1), as `Math.random` does. */
export type GetRandom = () => number

/** Returns a uniformly shuffled copy of `values` (Fisher-Yates). */
export function shuffleArray<Value>(values: readonly Value[], getRandom: GetRandom): Value[] {
  const shuffledValues = [...values]
  for (let index = shuffledValues.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(getRandom() * (index + 1))
    const value = shuffledValues[index] as Value
    shuffledValues[index] = shuffledValues[otherIndex] as Value
    shuffledValues[otherIndex] = value
  }
  return shuffledValues
}
