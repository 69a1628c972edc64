import { MAX_INPUT_BYTE_COUNT, type ImportInput } from '@tallyword/core'

import type { AppDependencies } from '../../../platform/dependencies'
import { getFileNameFromUri } from '../../../platform/uri-file-name'
import { InputError, type Problem } from '../problems'

const DOWNLOAD_TIMEOUT_MS = 30_000

const PROBLEMS_BY_STATUS: Partial<Record<number, Problem>> = {
  401: 'accessDenied',
  403: 'accessDenied',
  404: 'notFound',
  410: 'notFound',
}

export async function downloadFile(
  url: string,
  { connectivity, importSources }: AppDependencies,
  abortController: AbortController,
): Promise<ImportInput> {
  if (!(await connectivity.isOnline())) throw new InputError('offline')

  let timeoutId: ReturnType<typeof setTimeout> | undefined
  const timeout = new Promise<never>((_resolve, reject) => {
    timeoutId = setTimeout(() => reject(new InputError('timeout')), DOWNLOAD_TIMEOUT_MS)
  })
  try {
    const response = importSources.fetchUrl(url, { signal: abortController.signal })
    const content = await Promise.race([response.then(readResponse), timeout])
    return { content, fileName: getFileNameFromUri(url) }
  } finally {
    clearTimeout(timeoutId)
    // Stops the transfer after a timeout or a refusal.
    abortController.abort()
  }
}

async function readResponse({ ok, status, headers, body }: Response): Promise<Uint8Array> {
  if (!ok || !body) throw new InputError(PROBLEMS_BY_STATUS[status] ?? 'downloadFailed')
  if (headers.get('Content-Type')?.startsWith('text/html')) throw new InputError('webPage')

  // Content-Length can be absent or count compressed bytes, so the limit applies to the stream.
  const bytes = new Uint8Array(MAX_INPUT_BYTE_COUNT)
  let byteCount = 0
  const reader = body.getReader()
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (byteCount + chunk.value.length > bytes.length) throw new InputError('byteCount')
    bytes.set(chunk.value, byteCount)
    byteCount += chunk.value.length
  }
  return bytes.slice(0, byteCount)
}
