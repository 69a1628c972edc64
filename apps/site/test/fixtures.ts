import { readFileSync } from 'node:fs'
import { basename, join } from 'node:path'

export function readFixture(relativePath: string): File {
  return new File(
    [readFileSync(join(__dirname, '../fixtures', relativePath))],
    basename(relativePath),
  )
}
