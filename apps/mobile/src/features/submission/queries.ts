import type { DeliveryErrorCode, SendingAccount } from '@tallyword/core'
import { isLoginRefused, recordHandOver } from '@tallyword/database'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation'
import type { MailCredentials } from '../../platform/result-mailer'
import { deleteAccount, loadAccount, saveAccount } from './account/account-storage'
import type { QueueEntry } from './queue/result-queue'
import { loadResultDraft, sendEmail } from './queue/send-email'
import { useResultQueue } from './queue/use-result-queue'
import { useSendContext } from './send-context'

export interface SavedAccount extends SendingAccount {
  isLoginRefused: boolean
}

/** Its data is null after a successful send, and otherwise the cause. */
type SendMutation<Variables> = UseMutationResult<DeliveryErrorCode | null, Error, Variables>

const SUBMISSION_KEY = ['submission']

export async function refreshSubmissionQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would not restart a query's first fetch, which may predate the change.
  await queryClient.cancelQueries({ queryKey: SUBMISSION_KEY })
  await queryClient.invalidateQueries({ queryKey: SUBMISSION_KEY })
}

export function useQueueEntries(): UseQueryResult<QueueEntry[]> {
  const queue = useResultQueue()
  return useQuery({ queryKey: [...SUBMISSION_KEY, 'entries'], queryFn: () => queue.getEntries() })
}

export function useQueueEntry(attemptId: string): UseQueryResult<QueueEntry | null> {
  const queue = useResultQueue()
  return useQuery({
    queryKey: [...SUBMISSION_KEY, 'entries', attemptId],
    queryFn: () => queue.getEntry(attemptId),
  })
}

/** Its data is null if the device has no account, and never holds the password. */
export function useSendingAccount(): UseQueryResult<SavedAccount | null> {
  const { database, secureStorage } = useSendContext()
  return useQuery({
    queryKey: [...SUBMISSION_KEY, 'account'],
    queryFn: async () => {
      const storedAccount = await loadAccount(secureStorage)
      if (!storedAccount) return null
      const { password, ...account } = storedAccount.credentials
      return { ...account, isLoginRefused: await isLoginRefused(database, storedAccount.revision) }
    },
  })
}

export function useSaveSendingAccount(): UseMutationResult<void, Error, MailCredentials> {
  const context = useSendContext()
  const queue = useResultQueue()
  const queryClient = useQueryClient()
  return useExclusiveMutation({
    mutationFn: (credentials) => saveAccount(context, credentials),
    // The variables hold the password, so they must not stay in the mutation cache.
    gcTime: 0,
    onSuccess: async () => {
      await refreshSubmissionQueries(queryClient)
      void queue.sendResults((entry) => entry.state !== 'sent')
    },
  })
}

export function useDeleteSendingAccount(): UseMutationResult<void, Error, void> {
  const { secureStorage } = useSendContext()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: () => deleteAccount(secureStorage),
    onSuccess: () => refreshSubmissionQueries(queryClient),
  })
}

export function useSendTestEmail(): SendMutation<string> {
  const { t } = useTranslation()
  const context = useSendContext()
  const queryClient = useQueryClient()
  const subject = t('submission.account.test.subject')
  const body = t('submission.account.test.body')
  return useExclusiveMutation({
    mutationFn: (to) => sendEmail(context, { to, subject, body }, 'manual'),
    onSuccess: () => refreshSubmissionQueries(queryClient),
    meta: { errorMessage: t('submission.cause.deviceError') },
  })
}

export function useSendResultNow(): SendMutation<QueueEntry> {
  const queue = useResultQueue()
  return useMutation({ mutationFn: ({ attemptId }) => queue.sendResult(attemptId, 'manual') })
}

/** Bypasses the queue, so the result stays `sent` whatever the outcome. */
export function useSendResultAgain(): SendMutation<QueueEntry> {
  const { t } = useTranslation()
  const context = useSendContext()
  return useExclusiveMutation({
    mutationFn: async (entry) =>
      sendEmail(context, await loadResultDraft(context, entry), 'manual'),
    meta: { errorMessage: t('submission.cause.deviceError') },
  })
}

export function useRecordHandOver(): UseMutationResult<void, Error, QueueEntry> {
  const { database, clock } = useSendContext()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: ({ attemptId }) => recordHandOver(database, attemptId, clock.getWallTimeMs()),
    onSuccess: () => refreshSubmissionQueries(queryClient),
  })
}
