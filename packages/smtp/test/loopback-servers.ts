import { once } from 'node:events'
import tls from 'node:tls'
import { generate } from 'selfsigned'
import { SMTPServer } from 'smtp-server'

const HOST = 'smtp.school.example'
const LOGIN = { username: 'tablets', password: 'pässword 1' }

const openServers = []

export const MESSAGE = {
  from: 'tablets@school.example',
  to: 'teacher@school.example',
  subject: 'Result K7QM2XPD Ola',
  body: 'Score: 2/3\n',
  sentAt: Date.UTC(2027, 0, 5, 8, 15),
  uniqueId: 'message-1',
}

export function createSmtpRefusal(responseCode) {
  return Object.assign(new Error('Refused'), { responseCode })
}

async function createCertificate(hostName) {
  const pems = await generate([{ name: 'commonName', value: hostName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: hostName }] }],
  })
  return { key: pems.private, cert: pems.cert }
}

/** Listens on loopback, and returns `sendMail` options for a client that trusts `ca`. */
export async function listenOnLoopback(server, ca) {
  openServers.push(server)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    ...LOGIN,
    host: HOST,
    port: server.address().port,
    timeoutMs: 30_000,
    connectTls: (host, port) => tls.connect({ host: '127.0.0.1', servername: host, port, ca }),
  }
}

export function closeServers() {
  for (const server of openServers.splice(0)) server.close()
}

export async function startSmtpServer({
  certificateHost = HOST,
  isTrusted = true,
  ...serverOptions
} = {}) {
  const certificate = await createCertificate(certificateHost)
  const received = []
  const smtpServer = new SMTPServer({
    ...certificate,
    secure: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === LOGIN.username && password === LOGIN.password
      callback(isValid ? null : createSmtpRefusal(535), { user: username })
    },
    async onData(stream, { envelope }, callback) {
      received.push({ envelope, raw: Buffer.concat(await stream.toArray()).toString() })
      callback()
    },
    ...serverOptions,
  })
  // A client that rejects the certificate resets the connection.
  smtpServer.on('error', () => {})
  const options = await listenOnLoopback(smtpServer.server, isTrusted ? certificate.cert : [])
  return { options, received }
}

/** Starts a TLS server for the misbehaviour that smtp-server cannot produce. */
export async function startTlsServer(handleSocket) {
  const certificate = await createCertificate(HOST)
  const server = tls.createServer(certificate, (socket) => {
    socket.on('error', () => {})
    handleSocket(socket.resume())
  })
  return listenOnLoopback(server, certificate.cert)
}
