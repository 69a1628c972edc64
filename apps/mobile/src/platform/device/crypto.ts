import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto'

export async function digestSha256(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)))
}

// expo-crypto's own getRandomBytes can fall back to Math.random.
export function getRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount))
}
