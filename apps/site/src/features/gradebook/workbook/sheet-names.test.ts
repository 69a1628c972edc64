import { createSheetName } from './sheet-names'

test.each([
  ['Week 12: a/b\\c?*[d]', [], 'Week 12 a b c d'],
  ["'Tis Ola's'", [], "Tis Ola's"],
  ['???', [], 'Test'],
  ['history', [], 'history (2)'],
  ['Overview', [], 'Overview (2)'],
  ['Quiz', ['QUIZ', 'quiz (2)'], 'Quiz (3)'],
  ['x'.repeat(60), ['x'.repeat(31)], `${'x'.repeat(27)} (2)`],
  ['𠮷'.repeat(20), [], '𠮷'.repeat(15)],
])('names the sheet of %j beside %j as %j', (testName, usedNames, expectedName) => {
  expect(createSheetName(testName, usedNames)).toBe(expectedName)
})
