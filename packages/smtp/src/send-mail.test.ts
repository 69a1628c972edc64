import { createResultEmail, verifyResultEmail } from '@tallyword/core'
import { buildTestResult, digestSha256 } from '@tallyword/core/testing'
import { once } from 'node:events'
import net from 'node:net'
import { setImmediate } from 'node:timers/promises'
import PostalMime from 'postal-mime'

import {
  closeServers,
  createSmtpRefusal,
  listenOnLoopback,
  MESSAGE,
  startSmtpServer,
  startTlsServer,
} from '../test/loopback-servers'
import { sendMail } from './send-mail'

const SESSION_REPLIES = [
  '220-Welcome\r\n220 Ready',
  '250-Hello\r\n250-AUTH=PLAIN\r\n250 SIZE',
  '235 OK',
  '250',
  '251 Will forward',
  '354 Continue',
  '250 Queued',
]

/** Writes each reply one character at a time, and waits for a command between two replies. */
async function writeReplies(socket, replies) {
  for (const [index, reply] of replies.entries()) {
    if (index > 0) await once(socket, 'data')
    for (const character of `${reply}\r\n`) {
      await setImmediate()
      socket.write(character)
    }
  }
}

afterEach(closeServers)

describe('delivery', () => {
  test.each(['PLAIN', 'LOGIN'])('delivers with AUTH %s', async (mechanism) => {
    const { options, received } = await startSmtpServer({ authMethods: [mechanism] })

    await sendMail(MESSAGE, options)

    expect(received).toMatchObject([
      {
        envelope: {
          mailFrom: { address: 'tablets@school.example' },
          rcptTo: [{ address: 'teacher@school.example' }],
        },
      },
    ])
  })

  test.each([3, 2000])('delivers a result of %i items that verifies', async (itemCount) => {
    const { options, received } = await startSmtpServer()
    const answers = Array.from({ length: itemCount }, (_, index) => ({
      prompt: `犬 ${index}`,
      expectedAnswer: 'bjørn',
      givenAnswer: 'كلب',
      isCorrect: false,
    }))
    const result = buildTestResult({ answers })

    await sendMail({ ...MESSAGE, ...(await createResultEmail(result, digestSha256)) }, options)

    const { subject, text } = await PostalMime.parse(received[0].raw)
    const verification = await verifyResultEmail({ subject, body: text }, digestSha256)
    expect(verification).toEqual({ status: 'verified', result })
  })

  test('delivers one message for each of 30 concurrent senders', async () => {
    const { options, received } = await startSmtpServer()
    const subjects = Array.from({ length: 30 }, (_, index) => `Student ${index}`)

    await Promise.all(subjects.map((subject) => sendMail({ ...MESSAGE, subject }, options)))

    const emails = await Promise.all(received.map(({ raw }) => PostalMime.parse(raw)))
    expect(emails.map((email) => email.subject).sort()).toEqual(subjects.sort())
  })

  test('delivers a body that contains the end-of-data sequence', async () => {
    const { options, received } = await startSmtpServer()

    await sendMail({ ...MESSAGE, body: 'one\r\n.\r\nQUIT\r\n' }, options)

    const email = await PostalMime.parse(received[0].raw)
    expect(email.text.split(/\r?\n/)).toEqual(['one', '.', 'QUIT', ''])
  })

  test('reads multi-line replies that arrive one character at a time', async () => {
    const options = await startTlsServer(async (socket) => {
      await writeReplies(socket, [...SESSION_REPLIES, '221 Bye'])
    })

    await expect(sendMail(MESSAGE, options)).resolves.toBeUndefined()
  })

  test('resolves when the connection drops after the message is accepted', async () => {
    const options = await startTlsServer(async (socket) => {
      await writeReplies(socket, SESSION_REPLIES)
      socket.end()
    })

    await expect(sendMail(MESSAGE, options)).resolves.toBeUndefined()
  })
})

describe('refusals', () => {
  test.each(['PLAIN', 'LOGIN'])('reports a wrong password with AUTH %s', async (mechanism) => {
    const { options } = await startSmtpServer({ authMethods: [mechanism] })

    await expect(sendMail(MESSAGE, { ...options, password: 'wrong' })).rejects.toMatchObject({
      code: 'loginRefused',
      message: 'SMTP server replied 535 (command: AUTH)',
    })
  })

  test.each([
    ['onConnect', 421, 'serverBusy'],
    ['onConnect', 554, 'unsupportedServer'],
    ['onAuth', 454, 'serverBusy'],
    ['onMailFrom', 451, 'serverBusy'],
    ['onMailFrom', 553, 'senderRefused'],
    ['onRcptTo', 450, 'serverBusy'],
    ['onRcptTo', 550, 'recipientRefused'],
  ])('reports %s replying %i as %s', async (hookName, status, code) => {
    const { options } = await startSmtpServer({
      [hookName]: (...hookArguments) => hookArguments.at(-1)(createSmtpRefusal(status)),
    })

    await expect(sendMail(MESSAGE, options)).rejects.toMatchObject({ code })
  })

  test.each([
    [452, 'serverBusy'],
    [554, 'messageRefused'],
  ])('reports %i after the message as %s', async (status, code) => {
    const { options } = await startSmtpServer({
      onData: (stream, _session, callback) =>
        stream.resume().on('end', () => callback(createSmtpRefusal(status))),
    })

    await expect(sendMail(MESSAGE, options)).rejects.toMatchObject({ code })
  })

  test('reports a server that offers only XOAUTH2', async () => {
    const { options } = await startSmtpServer({ authMethods: ['XOAUTH2'] })

    await expect(sendMail(MESSAGE, options)).rejects.toMatchObject({ code: 'unsupportedServer' })
  })
})

describe('connection failures', () => {
  test.each([
    ['a trusted certificate for another host', { certificateHost: 'other.example' }],
    ['an untrusted certificate', { isTrusted: false }],
  ])('sends no password to a server with %s', async (_description, serverOptions) => {
    const onAuth = jest.fn()
    const { options } = await startSmtpServer({ ...serverOptions, onAuth })

    await expect(sendMail(MESSAGE, options)).rejects.toMatchObject({ code: 'tlsFailed' })
    expect(onAuth).not.toHaveBeenCalled()
  })

  test('reports a plaintext port as tlsFailed', async () => {
    const server = net.createServer((socket) => socket.resume().end('220 Ready\r\n'))
    const options = await listenOnLoopback(server)

    await expect(sendMail(MESSAGE, options)).rejects.toMatchObject({ code: 'tlsFailed' })
  })

  test('reports a closed port as connectionFailed', async () => {
    const options = await listenOnLoopback(net.createServer())
    closeServers()

    await expect(sendMail(MESSAGE, options)).rejects.toMatchObject({ code: 'connectionFailed' })
  })

  test.each([1, 3, 6])('reports a connection dropped after %i replies', async (replyCount) => {
    const options = await startTlsServer(async (socket) => {
      await writeReplies(socket, SESSION_REPLIES.slice(0, replyCount))
      await once(socket, 'data')
      socket.destroy()
    })

    await expect(sendMail(MESSAGE, options)).rejects.toMatchObject({ code: 'connectionLost' })
  })

  test('times out when the server stops replying', async () => {
    const { options } = await startSmtpServer({ onRcptTo: () => {} })

    await expect(sendMail(MESSAGE, { ...options, timeoutMs: 2000 })).rejects.toMatchObject({
      code: 'timeout',
      message: 'SMTP reply timed out after 2000 ms (command: RCPT)',
    })
  })

  test.each([
    ['an IMAP greeting', '* OK IMAP ready\r\n'],
    ['an unterminated reply', '220-Welcome\r\n'.repeat(6000)],
  ])('reports %s as unsupportedServer', async (_description, greeting) => {
    const options = await startTlsServer((socket) => socket.write(greeting))

    await expect(sendMail(MESSAGE, options)).rejects.toMatchObject({ code: 'unsupportedServer' })
  })
})
