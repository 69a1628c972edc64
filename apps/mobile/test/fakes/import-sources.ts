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
