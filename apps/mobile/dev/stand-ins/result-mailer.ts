import type { ResultMailer } from '../../src/platform/result-mailer'
import { addOutboxEntry } from './outbox'

export function createResultMailer(): ResultMailer {
  return {
    send: (to, subject, body) =>
      addOutboxEntry({ title: `E-mail to ${to}: ${subject}`, text: body }),
  }
}
