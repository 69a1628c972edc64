import { getFileNameFromUri } from './uri-file-name'

test.each([
  ['file:///Documents/Inbox/Dyr%20p%C3%A5%20norsk.twlist', 'Dyr på norsk.twlist'],
  ['content://documents.example/document/primary%3ADownload%2Fweek%203.txt', 'week 3.txt'],
  ['https://school.example/words.csv?download=1', 'words.csv'],
  ['https://school.example', undefined],
  ['https://school.example/bj%F8rn.csv', undefined],
  ['content://mail.example/attachments/0.1?type=text', undefined],
])('the file name in %s is %s', (uri, expectedFileName) => {
  expect(getFileNameFromUri(uri)).toBe(expectedFileName)
})
