export function createFakeResultMailer() {
  const sentMessages = []
  return {
    sentMessages,
    send: async (to, subject, body) => {
      sentMessages.push({ to, subject, body })
    },
  }
}
