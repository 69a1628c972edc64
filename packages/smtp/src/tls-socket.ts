/** The subset of the socket API that node:tls and react-native-tcp-socket have in common. */
export interface TlsSocket {
  on(event: 'secureConnect' | 'close', listener: () => void): unknown
  on(event: 'data', listener: (chunk: { toString: () => string }) => void): unknown
  on(event: 'error', listener: (error: Error) => void): unknown
  /** May throw if the socket is closed. */
  write(text: string): unknown
  destroy(): unknown
}

export interface ConnectionOptions {
  host: string
  port: number
  /** Applies to the TLS handshake and to each reply. */
  timeoutMs: number
  /** Opens an implicit TLS connection that verifies the certificate's chain and host name. */
  connectTls: (host: string, port: number) => TlsSocket
}
