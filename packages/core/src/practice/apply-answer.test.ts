import { applyAnswer } from '.'

test.each([
  ['a miss adds 1 to both counts', 1, false, { owedCount: 2, totalMissCount: 4 }],
  ['a correct answer subtracts 1 from owedCount', 2, true, { owedCount: 1, totalMissCount: 3 }],
  ['a correct answer keeps owedCount at 0', 0, true, { owedCount: 0, totalMissCount: 3 }],
])('%s', (_description, owedCount, isCorrect, expectedCounts) => {
  expect(applyAnswer({ owedCount, totalMissCount: 3 }, isCorrect)).toEqual(expectedCounts)
})
