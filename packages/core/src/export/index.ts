export { createFileName } from './file-name'
export { createAppLink, createClassTestLink, createListLink, isLinkSendable } from './links'
export { serializeListFile } from './list-file'
export { serializePlainText } from './plain-text'
