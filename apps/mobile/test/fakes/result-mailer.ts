import { SmtpError } from '@tallyword/smtp'

/** Succeeds until told otherwise. `sentMessages` holds the accepted messages. */
export function createFakeResultMailer() {
  const sentMessages = []
  let getServerReply = async () => {}

  return {
    sentMessages,
    send: jest.fn(async (to, subject, body) => {
      await getServerReply()
      sentMessages.push({ to, subject, body })
    }),
    acceptSends() {
      getServerReply = async () => {}
    },
    failSends(errorCode) {
      getServerReply = () => Promise.reject(new SmtpError(errorCode, 'Simulated failure'))
    },
    /** Returns a function that lets the pending and all later sends succeed. */
    hangSends() {
      let resolveReply
      const reply = new Promise((resolve) => (resolveReply = resolve))
      getServerReply = () => reply
      return resolveReply
    },
  }
}
