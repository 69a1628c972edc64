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
// Identifies a plain part whose markers were removed to make it pass as a banner.
const FIRST_FIELDS = 'Student:[^:]{0,200}Score:\\d+/\\d'

const SECTION_BOUNDARY = new RegExp(
  `(?=${PLAIN_BEGIN}|${BLOCK_BEGIN})|(?<=${PLAIN_END}|${BLOCK_END})`,
)
const RESULT_BOUNDARY = new RegExp(`(?=${PLAIN_BEGIN})|(?<=${BLOCK_END})`)
const PLAIN_PART_TEXT = new RegExp(`${PLAIN_BEGIN}|${FIRST_FIELDS}`)
const RESULT_TEXT = new RegExp(`${PLAIN_BEGIN}|${FIRST_FIELDS}|${BLOCK_BEGIN}`)

// Inside a line, these invisible characters can make "12/24" display as "21/24".
const INLINE_RIGHT_TO_LEFT_CONTROL = /(?!^)[\u061C\u200F\u202B\u202E\u2067](?!$)/gm

const RESULT_SUBJECT = /Result ([A-Z\d]{8}) (.+)/
const TRAILING_SUBJECT_TAG = / (\(fwd\)|\[[\p{L} ]+\])$/iu

/** Returns each section of `body` that reads as a plain part, with its markers. */
export function findPlainParts(body: string): string[] {
  return splitMailText(body.normalize('NFC'), SECTION_BOUNDARY)
    .filter((section) => PLAIN_PART_TEXT.test(stripMailFormatting(section)))
    .map((section) => section.replace(INLINE_RIGHT_TO_LEFT_CONTROL, '\uFFFD'))
}

/**
 * Finds `Result <testCode> <studentName>` after any prefix. A trailing tag such as "[External]"
 * is dropped, unless it is the end of `expectedSubject`.
 */
export function parseSubject(subject: string, expectedSubject?: string): ResultSubject | null {
  const line = unquoteMailText(subject)
  const isExpected = expectedSubject !== undefined && line.endsWith(expectedSubject)
  const match = RESULT_SUBJECT.exec(isExpected ? line : line.replace(TRAILING_SUBJECT_TAG, ''))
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
