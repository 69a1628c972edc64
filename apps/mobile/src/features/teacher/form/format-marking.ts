import type { MatchingOptions } from '@tallyword/core'

import { i18n } from '../../../i18n'

const OPTION_NAMES = ['ignoreCase', 'ignoreAccents', 'trimPunctuation'] as const

/** For example "Ignores case and punctuation". */
export function formatMarking(matchingOptions: MatchingOptions): string {
  const enabledOptions = OPTION_NAMES.filter((optionName) => matchingOptions[optionName])
  const names = enabledOptions.map((optionName) => i18n.t(`teacher.marking.${optionName}`))
  const lastName = names.pop()
  if (!lastName) return i18n.t('teacher.marking.ignoresNone')
  if (names.length === 0) return i18n.t('teacher.marking.ignoresOne', { lastName })
  return i18n.t('teacher.marking.ignoresSeveral', { otherNames: names.join(', '), lastName })
}
