import { createHmac } from 'node:crypto'

import type { ClassTest } from '../src'
import { serializePayload } from '../src/class-test/checksum'
import { APP_KEY } from '../src/encoding'

/** Returns a three-item test whose checksum matches its content. */
export function buildClassTest(overrides: Partial<ClassTest> = {}): ClassTest {
  const payload = {
    id: '9b2e4d7a1c6f48e3a05d8b7c3e1f6a24',
    testCode: 'K7QM2XPD',
    name: 'Week 12: Animals',
    teacherEmail: 'teacher@school.example',
    timeLimitMin: null,
    shuffle: false,
    promptLang: 'en',
    answerLang: 'no',
    matchingOptions: { ignoreCase: true, ignoreAccents: false, trimPunctuation: true },
    items: [
      { prompt: 'dog', answer: 'hund' },
      { prompt: 'bear', answer: 'bjørn' },
      { prompt: 'hedgehog', answer: 'pinnsvin' },
    ],
    ...overrides,
  }
  const checksum = createHmac('sha256', APP_KEY).update(serializePayload(payload)).digest('hex')
  return { checksum, ...payload }
}
