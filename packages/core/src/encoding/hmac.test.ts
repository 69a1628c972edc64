import { digestSha256 } from '../../test'
import { computeHmac } from './hmac'

// Case 5 is omitted: it tests truncated output, which computeHmac does not offer.
test.each([
  {
    caseNumber: 1,
    key: Buffer.alloc(20, 0x0b),
    message: Buffer.from('Hi There'),
    expected: 'b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7',
  },
  {
    caseNumber: 2,
    key: Buffer.from('Jefe'),
    message: Buffer.from('what do ya want for nothing?'),
    expected: '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
  },
  {
    caseNumber: 3,
    key: Buffer.alloc(20, 0xaa),
    message: Buffer.alloc(50, 0xdd),
    expected: '773ea91e36800e46854db8ebd09181a72959098b3ef8c122d9635514ced565fe',
  },
  {
    caseNumber: 4,
    key: Buffer.from('0102030405060708090a0b0c0d0e0f10111213141516171819', 'hex'),
    message: Buffer.alloc(50, 0xcd),
    expected: '82558a389a443c0ea4cc819899f2083a85f0faa3e578f8077a2e3ff46729665b',
  },
  {
    caseNumber: 6,
    key: Buffer.alloc(131, 0xaa),
    message: Buffer.from('Test Using Larger Than Block-Size Key - Hash Key First'),
    expected: '60e431591ee0b67f0d8a26aacbf5b77f8e0bc6213728c5140546040f0ee37f54',
  },
  {
    caseNumber: 7,
    key: Buffer.alloc(131, 0xaa),
    message: Buffer.from(
      'This is a test using a larger than block-size key and a larger than block-size data. ' +
        'The key needs to be hashed before being used by the HMAC algorithm.',
    ),
    expected: '9b09ffa71b942fcb27635fbcd5b0e944bfdc63644f0713938a7f51535c3a35e2',
  },
])('matches RFC 4231 test case $caseNumber', async ({ key, message, expected }) => {
  const hmac = await computeHmac(key, message, digestSha256)

  expect(Buffer.from(hmac).toString('hex')).toBe(expected)
})
