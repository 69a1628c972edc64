import type { QueueEntry } from './result-queue'

export const ENTRY_GROUP_NAMES = ['waiting', 'handedOver', 'sent'] as const

type EntryGroups = Record<(typeof ENTRY_GROUP_NAMES)[number], QueueEntry[]>

export function groupEntries(entries: QueueEntry[]): EntryGroups {
  const unsentEntries = entries.filter((entry) => entry.state !== 'sent')
  return {
    waiting: unsentEntries.filter((entry) => entry.handedOverAt === null),
    handedOver: unsentEntries.filter((entry) => entry.handedOverAt !== null),
    sent: entries.filter((entry) => entry.state === 'sent'),
  }
}
