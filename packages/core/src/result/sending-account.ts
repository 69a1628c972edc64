import { z } from 'zod'

import { emailAddressSchema, MAX_EMAIL_ADDRESS_LENGTH } from '../class-test'
import { createTextSchema, type FieldErrorCode } from '../word-list'

/** A sending account without its password. */
export interface SendingAccount {
  host: string
  port: number
  senderAddress: string
  username: string
}

type ServerLogin = Pick<SendingAccount, 'host' | 'port' | 'username'>

export const IMPLICIT_TLS_PORT = 465

const INVALID: FieldErrorCode = 'invalid'
const MAX_PORT = 65_535
// These ports start in plaintext and upgrade with STARTTLS, which the mailer does not support.
const STARTTLS_PORTS = [25, 587]

const serverLoginSchema = z.object({
  host: createTextSchema(MAX_EMAIL_ADDRESS_LENGTH).toLowerCase().pipe(z.hostname(INVALID)),
  port: z
    .string()
    .trim()
    .regex(/^\d+$/, INVALID)
    .transform(Number)
    .refine((port) => port >= 1 && port <= MAX_PORT && !STARTTLS_PORTS.includes(port), INVALID),
  username: createTextSchema(MAX_EMAIL_ADDRESS_LENGTH),
})

/**
 * A stored password is valid only for the login it was entered for. Otherwise anyone holding the
 * device could enter their own server and receive it.
 */
export function isSameServerLogin(first: ServerLogin, second: ServerLogin): boolean {
  return (
    first.host === second.host && first.port === second.port && first.username === second.username
  )
}

/** Whether the form may leave the password empty, given its unparsed `fields`. */
export function canKeepPassword(savedAccount: SendingAccount | null, fields: unknown): boolean {
  const { data: login } = serverLoginSchema.safeParse(fields)
  return savedAccount !== null && login !== undefined && isSameServerLogin(savedAccount, login)
}

export const sendingAccountFormSchema = serverLoginSchema.extend({
  senderAddress: emailAddressSchema,
  password: z.string().min(1, 'empty' satisfies FieldErrorCode),
})

/** Applies where `canKeepPassword` holds. An empty password keeps the stored one. */
export const keptPasswordFormSchema = sendingAccountFormSchema.extend({ password: z.string() })
