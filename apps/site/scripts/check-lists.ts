// Runs before the build, and fails it with the name of the first invalid file in lists/.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { parseSubmittedList } from '../src/features/word-lists/submitted-list'

const LISTS_DIRECTORY = join(__dirname, '..', 'lists')

for (const fileName of readdirSync(LISTS_DIRECTORY).filter((name) => !name.startsWith('.'))) {
  parseSubmittedList(`lists/${fileName}`, readFileSync(join(LISTS_DIRECTORY, fileName), 'utf8'))
}
