import type { DeliveryStatus } from '@tallyword/core'

import type { SqlExecutor } from '../../sql'

/** A finished attempt and the status of its result e-mail. Holds no answers and no score. */
export interface Delivery extends DeliveryStatus {
  attemptId: string
  classTestId: string
  testName: string
  teacherEmail: string
  studentName: string
  finishedAt: number
  /** When the user confirmed having passed the result on through another app. */
  handedOverAt: number | null
  /** Set once a sent result may no longer be sent again. */
  resendRevokedAt: number | null
  /** Null after a perfect score, and once the list is deleted. */
  mistakeListId: string | null
}

/** Returns every finished attempt, newest first. */
export function getDeliveries(database: SqlExecutor): Promise<Delivery[]> {
  return database.getAll(
    `SELECT class_attempts.id AS attemptId, class_test_id AS classTestId, name AS testName,
       teacher_email AS teacherEmail, student_name AS studentName, finished_at AS finishedAt,
       handed_over_at AS handedOverAt, CAST(mistake_list_id AS TEXT) AS mistakeListId, state,
       failure_count AS failureCount, next_retry_at AS nextRetryAt, error_code AS errorCode,
       resend_revoked_at AS resendRevokedAt
     FROM class_attempts JOIN class_tests ON class_tests.id = class_test_id
     WHERE state <> 'running' ORDER BY class_attempts.rowid DESC`,
  )
}

/** The state `sent` is final, so a sent result can never become one that may be exported. */
export function saveDeliveryStatus(
  database: SqlExecutor,
  attemptId: string,
  { state, failureCount, nextRetryAt, errorCode }: DeliveryStatus,
): Promise<void> {
  return database.run(
    `UPDATE class_attempts SET state = ?, failure_count = ?, next_retry_at = ?, error_code = ?
     WHERE id = ? AND state NOT IN ('running', 'sent')`,
    [state, failureCount, nextRetryAt, errorCode, attemptId],
  )
}

export function recordHandOver(
  database: SqlExecutor,
  attemptId: string,
  now: number,
): Promise<void> {
  return database.run('UPDATE class_attempts SET handed_over_at = ? WHERE id = ?', [now, attemptId])
}

/** Applies to the results sent so far, not to those that are sent later. */
export function revokeResending(database: SqlExecutor, now: number): Promise<void> {
  return database.run("UPDATE class_attempts SET resend_revoked_at = ? WHERE state = 'sent'", [now])
}
