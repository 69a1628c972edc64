import {
  applySendOutcome,
  createTaskQueue,
  type DeliveryErrorCode,
  type DeliveryStatus,
} from '@tallyword/core'
import { getDeliveries, saveDeliveryStatus, type Delivery } from '@tallyword/database'

import type { Unsubscribe } from '../../../platform/subscription'
import type { SendContext } from '../send-context'
import { loadResultDraft, sendEmail, type SendTrigger } from './send-email'

export interface QueueEntry extends Delivery {
  isSending: boolean
}

/** Sends results one after another, so that a wrong password is tried once and not once each. */
export class ResultQueue {
  private readonly context: SendContext
  private readonly listeners = new Set<() => void>()
  private readonly pendingSends = new Map<string, Promise<DeliveryErrorCode | null>>()
  /** Overrides the database until it is written, so that a full disk causes no repeated e-mails. */
  private readonly unsavedStatuses = new Map<string, DeliveryStatus>()
  private readonly enqueueSend = createTaskQueue()

  constructor(context: SendContext) {
    this.context = context
  }

  /** Calls `listener` whenever a send is enqueued or has ended. */
  onChange(listener: () => void): Unsubscribe {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Returns every finished attempt, newest first. */
  async getEntries(): Promise<QueueEntry[]> {
    const deliveries = await getDeliveries(this.context.database)
    return deliveries.map((delivery) => ({
      ...delivery,
      ...this.unsavedStatuses.get(delivery.attemptId),
      isSending: this.pendingSends.has(delivery.attemptId),
    }))
  }

  async getEntry(attemptId: string): Promise<QueueEntry | null> {
    return (await this.getEntries()).find((entry) => entry.attemptId === attemptId) ?? null
  }

  /** Resolves to null once the result is sent. Joins a pending send of the same attempt. */
  sendResult(attemptId: string, trigger: SendTrigger): Promise<DeliveryErrorCode | null> {
    const pendingSend = this.pendingSends.get(attemptId)
    if (pendingSend) return pendingSend

    const send = this.enqueueSend(() =>
      this.runSend(attemptId, trigger).finally(() => {
        this.pendingSends.delete(attemptId)
        this.notifyListeners()
      }),
    )
    this.pendingSends.set(attemptId, send)
    this.notifyListeners()
    return send
  }

  /** Sends the results that `isSelected` accepts, oldest first. Never rejects. */
  async sendResults(isSelected: (entry: QueueEntry) => boolean): Promise<void> {
    // After a failed read nothing is lost: the notification makes the scheduler try again.
    const entries = await this.getEntries().catch(() => [])
    const selectedEntries = entries.filter(isSelected).reverse()
    await Promise.allSettled(
      selectedEntries.map(({ attemptId }) => this.sendResult(attemptId, 'automatic')),
    )
    await this.saveStatuses()
    this.notifyListeners()
  }

  private async runSend(
    attemptId: string,
    trigger: SendTrigger,
  ): Promise<DeliveryErrorCode | null> {
    const entry = await this.getEntry(attemptId)
    if (!entry || entry.state === 'sent') return null

    const errorCode = await loadResultDraft(this.context, entry)
      .then((draft) => sendEmail(this.context, draft, trigger))
      .catch((): DeliveryErrorCode => 'deviceError')
    const now = this.context.clock.getWallTimeMs()
    this.unsavedStatuses.set(attemptId, applySendOutcome(entry, errorCode, now))
    await this.saveStatuses()
    return errorCode
  }

  private async saveStatuses(): Promise<void> {
    for (const [attemptId, status] of this.unsavedStatuses) {
      try {
        await saveDeliveryStatus(this.context.database, attemptId, status)
      } catch {
        continue
      }
      if (this.unsavedStatuses.get(attemptId) === status) this.unsavedStatuses.delete(attemptId)
    }
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener()
  }
}
