/** Wraps `listener` so that it receives only values that differ from the previous one. */
export function skipRepeatedValues<Value>(
  listener: (value: Value) => void,
  { initialValue }: { initialValue: Value },
): (value: Value) => void {
  let previousValue = initialValue
  return (value) => {
    if (value === previousValue) return
    previousValue = value
    listener(value)
  }
}
