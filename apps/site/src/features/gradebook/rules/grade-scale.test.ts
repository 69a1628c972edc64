import { createGradeScale, getGrade, getThresholdErrors } from './grade-scale'

test.each([
  ['sixBest', 92, '6'],
  ['sixBest', 91.99, '5'],
  ['sixBest', 0, '1'],
  ['oneBest', 100, '1'],
  ['oneBest', 29, '6'],
  ['letters', 80, 'B'],
  ['letters', 49.9, 'F'],
  ['passFail', 60, 'Pass'],
  ['passFail', 59.5, 'Fail'],
])('the %s scale grades %d percent as %s', (kind, percentage, expectedGrade) => {
  expect(getGrade(percentage, createGradeScale(kind))).toBe(expectedGrade)
})

test.each([
  [
    [80, 80, 0],
    [null, null, null],
  ],
  [
    [80, 81, 0],
    [null, 'aboveBetterGrade', null],
  ],
  [
    [101, NaN, 0],
    ['outOfRange', 'outOfRange', null],
  ],
])('the thresholds %p have the errors %j', (thresholds, expectedErrors) => {
  const steps = thresholds.map((minPercentage) => ({ grade: 'A', minPercentage }))

  expect(getThresholdErrors({ kind: 'letters', steps })).toEqual(expectedErrors)
})
