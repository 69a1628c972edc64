import { findBlocks, stripMailFormatting } from '../encoding'
import { splitMailText, unquoteMailText } from './mail-text'
import { ENCODED_BLOCK } from './result-format'

export interface ReceivedEmail {
  subject?: string
  body: string
}

export interface ResultSubject {
  text: string
  testCode: string
  studentName: string
}

// These patterns apply to text after stripMailFormatting.
const PLAIN_BEGIN = '-----BEGINTALLYWORDRESULTV'
const PLAIN_END = '-----ENDTALLYWORDRESULTV\\d{1,4}-----'
const BLOCK_BEGIN = '-----BEGINTALLYWORDRESULTDATAV'
const BLOCK_END = '-----ENDTALLYWORDRESULTDATAV\\d{1,4}-----'
// A score, a deviation count or a marked answer reads as part of the result even without markers.
const RESULT_CLAIM = 'Score:\\d+/\\d|Deviations:(?:none|\\d)|\\|correct'

const SECTION_BOUNDARY = new RegExp(
  `(?=${PLAIN_BEGIN}|${BLOCK_BEGIN})|(?<=${PLAIN_END}|${BLOCK_END})`,
)
const RESULT_BOUNDARY = new RegExp(`(?=${PLAIN_BEGIN})|(?<=${BLOCK_END})`)
const PLAIN_PART_TEXT = new RegExp(`${PLAIN_BEGIN}|${RESULT_CLAIM}`)
const RESULT_TEXT = new RegExp(`${PLAIN_BEGIN}|${RESULT_CLAIM}|${BLOCK_BEGIN}`)

// These invisible characters can make "12/24" display as "21/24". Right-to-left mail clients put
// them at the edges of a line, except for the override U+202E.
const REORDERING_CONTROL = /\u202E|(?!^)[\u061C\u200F\u202B\u2067](?!$)/gm
// A client that derives plain text from HTML appends the target of each link that it detected.
const LINK_TARGET = /<(?:https?|mailto|tel|x-apple-data-detectors):[^<>\s]*>/g

const RESULT_SUBJECT = /Result ([A-Z\d]{8}) (.+)/
// Also the closing bracket of "[Fwd: …]". A tag has no digits, so it cannot claim a score.
const TRAILING_SUBJECT_TAGS = /(?: [([][^()[\]\p{N}]{1,40}[)\]]|\]){1,5}$/u

/** Returns each section of `body` that reads as a plain part, with its markers. */
export function findPlainParts(body: string): string[] {
  return splitMailText(body.replace(LINK_TARGET, '').normalize('NFC'), SECTION_BOUNDARY)
    .filter((section) => PLAIN_PART_TEXT.test(stripMailFormatting(section)))
    .map((section) => section.replace(REORDERING_CONTROL, '\uFFFD'))
}

/**
 * Finds `Result <testCode> <studentName>` after any prefix. Trailing tags such as "[External]"
 * are dropped, unless they are part of `expectedSubject`.
 */
export function parseSubject(subject: string, expectedSubject = ''): ResultSubject | null {
  const line = unquoteMailText(subject)
  const expectedIndex = line.indexOf(expectedSubject)
  const suffixIndex = expectedIndex === -1 ? 0 : expectedIndex + expectedSubject.length
  const suffix = line.slice(suffixIndex).replace(TRAILING_SUBJECT_TAGS, '')
  const match = RESULT_SUBJECT.exec(line.slice(0, suffixIndex) + suffix)
  if (!match) return null
  const [text, testCode = '', studentName = ''] = match
  return { text, testCode, studentName }
}

/**
 * Splits an e-mail or pasted text that holds several different results into one e-mail for each.
 * The parts have no subject, because it cannot be attributed to one of them.
 */
export function splitResultEmail(email: ReceivedEmail): ReceivedEmail[] {
  const blocks = findBlocks(email.body, ENCODED_BLOCK)
  const distinctContents = new Set(blocks.map((block) => (block.isComplete ? block.content : '')))
  if (distinctContents.size <= 1) return [email]

  return splitMailText(email.body, RESULT_BOUNDARY)
    .filter((body) => RESULT_TEXT.test(stripMailFormatting(body)))
    .map((body) => ({ body }))
}
