import { createResultEmail, type ResultEmail, type TestResult } from '@tallyword/core'
import { digestSha256 } from '@tallyword/core/testing'
import { formatMessage } from '@tallyword/smtp'

import { buildResult, STARTED_AT } from './results'

const BLOCK_MARKER = '-----BEGIN TALLYWORD RESULT DATA'

export function createEmail(result: TestResult): Promise<ResultEmail> {
  return createResultEmail(result, digestSha256)
}

/** Returns the message as the app hands it to the mail server. */
export function formatEml(email: ResultEmail): string {
  return formatMessage({
    ...email,
    from: 'tablet@school.example',
    to: 'teacher@school.example',
    sentAt: STARTED_AT,
    uniqueId: 'result',
  })
}

export async function createEmlFile(
  result: TestResult,
  editBody = (body: string) => body,
): Promise<File> {
  const { subject, body } = await createEmail(result)
  return new File([formatEml({ subject, body: editBody(body) })], `${result.studentName}.eml`)
}

export function damageBlock(body: string): string {
  const contentIndex = body.indexOf('\n', body.indexOf(BLOCK_MARKER)) + 1
  return `${body.slice(0, contentIndex)}AAAA${body.slice(contentIndex)}`
}

export function replaceBlock(body: string, otherBody: string): string {
  return (
    body.slice(0, body.indexOf(BLOCK_MARKER)) + otherBody.slice(otherBody.indexOf(BLOCK_MARKER))
  )
}

/** Ben Olsen scored 14, and edited one answer and the score. */
export function createEditedEmlFile(): Promise<File> {
  const deviations = [
    { kind: 'appLeft' as const, occurredAt: STARTED_AT + 245_000 },
    { kind: 'resumed' as const, occurredAt: STARTED_AT + 287_000 },
  ]
  return createEmlFile(buildResult('Ben Olsen', 14, { deviations }), (body) =>
    body.replace('14/20', '15/20').replace('grevlin | WRONG', 'grevling | correct'),
  )
}

/** Returns one test's e-mails, with each verdict and a repeat attempt among them. */
export async function createClassFiles(): Promise<File[]> {
  const bestResult = buildResult('Åse Berg', 19)
  const bestEmail = await createEmail(bestResult)
  return Promise.all([
    createEmlFile(bestResult),
    createEditedEmlFile(),
    createEmlFile(buildResult('Chloé Martin', 16)),
    createEmlFile(buildResult('Dawid Nowak', 9)),
    createEmlFile(buildResult('dawid nowak', 18, { startedAt: STARTED_AT + 600_000 })),
    createEmlFile(buildResult('Emil Dahl', 6), (body) => replaceBlock(body, bestEmail.body)),
    createEmlFile(buildResult('Farah Aziz', 12), damageBlock),
  ])
}
