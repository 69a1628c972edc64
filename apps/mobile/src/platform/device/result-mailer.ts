import { sendMail } from '@tallyword/smtp'
import { randomUUID } from 'expo-crypto'
import TcpSocket from 'react-native-tcp-socket'

import type { MailCredentials, ResultMailer } from '../result-mailer'

const TIMEOUT_MS = 20_000

export function createDeviceResultMailer({
  senderAddress,
  ...serverLogin
}: MailCredentials): ResultMailer {
  return {
    send: (to, subject, body) =>
      sendMail(
        { from: senderAddress, to, subject, body, sentAt: Date.now(), uniqueId: randomUUID() },
        {
          ...serverLogin,
          timeoutMs: TIMEOUT_MS,
          // Pass no other option: on iOS, `ca` turns certificate validation off.
          connectTls: (host, port) =>
            TcpSocket.connectTLS({ host, port, connectTimeout: TIMEOUT_MS }),
        },
      ),
  }
}
