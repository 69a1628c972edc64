import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { APP_DIRECTORY } from './test/app-cli'

registerDynamicLanguage({ kotlin, swift })

/** The parser marks unexpected text as an ERROR node, and a missing token as an empty node. */
function findErrorLineNumbers(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1]
  return node.children().flatMap(findErrorLineNumbers)
}

describe.each([
  ['swift', 'ios/GuidedModeModule.swift'],
  ['kotlin', 'android/src/main/java/app/tallyword/guidedmode/GuidedModeModule.kt'],
])('the %s source', (language, sourcePath) => {
  const source = readFileSync(path.join(APP_DIRECTORY, 'modules/guided-mode', sourcePath), 'utf8')

  test('has no syntax error', () => {
    expect(findErrorLineNumbers(parse(language, source).root())).toEqual([])
  })

  test('fails the syntax check with a parenthesis removed', () => {
    const invalidSource = source.replace('Name("GuidedMode")', 'Name("GuidedMode"')

    expect(findErrorLineNumbers(parse(language, invalidSource).root())).not.toEqual([])
  })
})
