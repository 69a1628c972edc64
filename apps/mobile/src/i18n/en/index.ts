import { classTest } from './class-test'
import { common } from './common'
import { exporting } from './export'
import { importing } from './import'
import { lists } from './lists'
import { practice } from './practice'
import { settings } from './settings'
import { submission } from './submission'
import { teacher } from './teacher'

export const en = {
  classTest,
  common,
  export: exporting,
  import: importing,
  lists,
  practice,
  settings,
  submission,
  teacher,
}
