import { EventEmitter } from 'node:events'

import { SmtpConnection } from './smtp-connection'

/** Behaves as react-native-tcp-socket does where it differs from node:tls. */
function createConnection() {
  const socket = Object.assign(new EventEmitter(), {
    write() {
      throw new Error('Socket is closed.')
    },
  })
  const options = { host: 'ssl0.mail.example', port: 465, timeoutMs: 1000 }
  return { socket, connection: new SmtpConnection({ ...options, connectTls: () => socket }) }
}

beforeEach(() => jest.useFakeTimers())

test.each([
  ['java.security.cert.CertPathValidatorException: Trust anchor not found.', 'tlsFailed'],
  ['The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9807.)', 'tlsFailed'],
  ['Chain validation failed', 'tlsFailed'],
  ['Unable to resolve host "ssl0.mail.example"', 'connectionFailed'],
])('classifies the native error "%s" as %s', async (message, code) => {
  const { socket, connection } = createConnection()

  socket.emit('error', new Error(message))

  await expect(connection.readGreeting()).rejects.toMatchObject({ code })
})

test('defers a greeting that arrives before secureConnect', async () => {
  const { socket, connection } = createConnection()
  const onGreeting = jest.fn()
  connection.readGreeting().then(onGreeting)

  socket.emit('data', '220 Ready\r\n')
  await jest.advanceTimersByTimeAsync(0)
  expect(onGreeting).not.toHaveBeenCalled()

  socket.emit('secureConnect')
  await jest.advanceTimersByTimeAsync(0)
  expect(onGreeting).toHaveBeenCalledWith({ status: 220, lines: ['Ready'] })
})

test('reports a handshake that never completes as connectionFailed', async () => {
  const greeting = createConnection().connection.readGreeting()

  jest.advanceTimersByTime(1000)

  await expect(greeting).rejects.toMatchObject({ code: 'connectionFailed' })
})

test('reports a write that throws as connectionLost', async () => {
  const { connection } = createConnection()

  await expect(connection.sendCommand('DATA', 'DATA')).rejects.toMatchObject({
    code: 'connectionLost',
  })
})
