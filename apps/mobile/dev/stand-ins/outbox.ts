import type { SharedFile } from '../../src/platform/sharing'
import { createObservableValue } from '../../test/fakes/observable-value'

/** Something that the app shared, mailed or opened in the browser. */
export interface OutboxEntry {
  title: string
  text: string
  /** Makes the entry downloadable. */
  file?: SharedFile
  /** Whether "Open in app" is offered for `file`, or for `text` if there is no file. */
  isImportable?: boolean
}

export const outbox = createObservableValue<OutboxEntry[]>([])

export function addOutboxEntry(entry: OutboxEntry): Promise<void> {
  outbox.setValue([entry, ...outbox.getValue()])
  return Promise.resolve()
}
