import type { DigestSha256 } from '../encoding'
import type { LanguagePair, WordPair } from '../word-list'
import { computeChecksum } from './checksum'
import { createRandomId, type GetRandomBytes } from './random-id'
import { classTestPayloadSchema, TEST_CODE_LENGTH, type ClassTestSettings } from './schemas'
import type { ClassTest } from './types'

interface ClassTestInput extends ClassTestSettings, LanguagePair {
  items: readonly WordPair[]
}

interface CryptoFunctions {
  digestSha256: DigestSha256
  getRandomBytes: GetRandomBytes
}

// Omits 0, O, 1 and I, which are easily confused. 32 divides 256, so the code has no bias.
const TEST_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'

function formatTestCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) =>
    TEST_CODE_ALPHABET.charAt(byte % TEST_CODE_ALPHABET.length),
  ).join('')
}

/** Rejects if `input` is invalid. Extra fields, such as an item's miss counts, are dropped. */
export async function createClassTest(
  input: ClassTestInput,
  { digestSha256, getRandomBytes }: CryptoFunctions,
): Promise<ClassTest> {
  const payload = classTestPayloadSchema.parse({
    ...input,
    id: createRandomId(getRandomBytes),
    testCode: formatTestCode(getRandomBytes(TEST_CODE_LENGTH)),
  })
  return { ...payload, checksum: await computeChecksum(payload, digestSha256) }
}
