import type { WordPair } from '../word-list'

const SEPARATOR_INSIDE_NUMBER = /(?<=\d)[,/](?=\d)/g
const ALTERNATIVE_OR_BRACKET = /[/|;([／；（؛]/
const COMMA = /[,，、،]/
const SENTENCE_END = /[.!?…。！？؟]$/

function isMultiPartAnswer(answer: string): boolean {
  const text = answer.replace(SEPARATOR_INSIDE_NUMBER, '')
  return ALTERNATIVE_OR_BRACKET.test(text) || (COMMA.test(text) && !SENTENCE_END.test(text))
}

/**
 * Returns the items whose answer reads as alternatives ("big, large") or has an optional part
 * ("(to) run"). Matching accepts only the whole answer, which a student cannot guess.
 */
export function findMultiPartAnswers<Pair extends WordPair>(items: readonly Pair[]): Pair[] {
  return items.filter((item) => isMultiPartAnswer(item.answer))
}
