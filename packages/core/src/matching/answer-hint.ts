import { foldForSearch, getItemLanguagePair, type LanguagePair, type WordPair } from '../word-list'
import { analyzeAnswer, buildHint, type AnalyzedAnswer, type AnswerHint } from './build-hint'
import type { MatchingOptions } from './options'

export type { AnswerHint }

/** Returns null if the prompt of `pair` has only one answer. */
export type GetAnswerHint = (pair: WordPair) => AnswerHint | null

interface AnswerGroup {
  answers: Set<string>
  /** Computed when the group's prompt is first asked. */
  analyzedAnswers?: AnalyzedAnswer[]
}

/** Indexes `pairs` by prompt once, so that a lookup reads only the pairs that share its prompt. */
export function createHintLookup(
  pairs: readonly WordPair[],
  listLanguages: LanguagePair,
  matchingOptions: MatchingOptions,
): GetAnswerHint {
  // The answer language is shown beside the prompt, so it already tells two questions apart.
  function getQuestionKey(pair: WordPair): string {
    return `${getItemLanguagePair(pair, listLanguages).answerLang} ${foldForSearch(pair.prompt)}`
  }

  const groupsByQuestion = new Map<string, AnswerGroup>()
  for (const pair of pairs) {
    const questionKey = getQuestionKey(pair)
    const group = groupsByQuestion.get(questionKey) ?? { answers: new Set() }
    group.answers.add(pair.answer)
    groupsByQuestion.set(questionKey, group)
  }

  return (pair) => {
    const group = groupsByQuestion.get(getQuestionKey(pair))
    if (!group || group.answers.size === 1) return null
    const { answerLang } = getItemLanguagePair(pair, listLanguages)
    const rules = { answerLang, matchingOptions }
    group.analyzedAnswers ??= Array.from(group.answers, (answer) => analyzeAnswer(answer, rules))
    return buildHint(analyzeAnswer(pair.answer, rules), group.analyzedAnswers)
  }
}
