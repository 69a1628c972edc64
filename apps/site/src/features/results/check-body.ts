import {
  type ReceivedEmail,
  type ResultVerification,
  splitResultEmail,
  verifyResultEmail,
} from '@tallyword/core'
import { Buffer } from 'buffer'

import { digestSha256 } from '../../browser/digest-sha256'
import type { CheckedEmail, ReadableEmail } from './types'

const FINGERPRINT_BYTE_COUNT = 16

type ReadableVerification = Exclude<ResultVerification, { status: 'unreadable' }>

async function createFingerprint({ subject = '', body }: ReceivedEmail): Promise<string> {
  const digest = await digestSha256(new TextEncoder().encode((subject + body).replace(/\s/g, '')))
  return Buffer.from(digest).toString('hex', 0, FINGERPRINT_BYTE_COUNT)
}

function attributeResult(
  verification: ReadableVerification,
): Pick<ReadableEmail, 'verdict' | 'studentName' | 'testCode'> {
  if (verification.status === 'verified') {
    const { studentName, testCode } = verification.result
    return { verdict: 'unchanged', studentName, testCode }
  }
  const { result, claimedStudentName, claimedTestCode, isBlockOfAnotherStudent } = verification
  const studentName = claimedStudentName ?? 'Unknown student'
  const testCode = claimedTestCode?.replace(/\s/g, '') || (result?.testCode ?? 'unknown')
  if (!result) return { verdict: 'damagedBlock', studentName, testCode }
  if (isBlockOfAnotherStudent || testCode !== result.testCode) {
    return { verdict: 'foreignBlock', studentName, testCode }
  }
  return { verdict: 'changed', studentName: result.studentName, testCode }
}

/** Returns one entry for each result in `email.body`, or one unreadable entry if it has none. */
export async function checkBody(email: ReceivedEmail, fileName: string): Promise<CheckedEmail[]> {
  const source = { fileName, subject: email.subject }
  const checkedEmails: CheckedEmail[] = []
  for (const part of splitResultEmail(email)) {
    const verification = await verifyResultEmail(part, digestSha256)
    if (verification.status === 'unreadable') {
      checkedEmails.push({ ...source, verdict: 'unreadable', reason: verification.reason })
    } else {
      checkedEmails.push({
        ...source,
        ...attributeResult(verification),
        result: verification.result,
        differences: verification.status === 'altered' ? verification.differences : [],
        fingerprint: await createFingerprint(part),
      })
    }
  }
  return checkedEmails
}
