export function createFakeImportSources() {
  return {
    pickFile: jest.fn(async () => null),
    openFile: jest.fn(),
    readClipboardText: jest.fn(async () => ''),
    getSharedContent: jest.fn(() => null),
    clearSharedContent: jest.fn(),
    fetchUrl: jest.fn(),
  }
}

/** `content` is text or bytes. */
export function createFakeFile(content, fileName?) {
  const bytes = new Uint8Array(Buffer.from(content))
  return {
    fileName,
    readBytes: async (maxByteCount) => (bytes.length > maxByteCount ? null : bytes),
  }
}
