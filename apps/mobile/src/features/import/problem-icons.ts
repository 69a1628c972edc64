import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up'
import ClipboardX from 'lucide-react-native/icons/clipboard-x'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import FileX from 'lucide-react-native/icons/file-x'
import Globe from 'lucide-react-native/icons/globe'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Image from 'lucide-react-native/icons/image'
import Layers from 'lucide-react-native/icons/layers'
import Lock from 'lucide-react-native/icons/lock'
import Package from 'lucide-react-native/icons/package'
import SearchX from 'lucide-react-native/icons/search-x'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import Unlink from 'lucide-react-native/icons/unlink'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import type { IconComponent } from '../../components/icon-component'
import type { Tone } from '../../theme'
import type { Problem } from './problems'

export const PROBLEM_ICONS: Record<Problem, { icon: IconComponent; tone: Tone }> = {
  noWordsFound: { icon: SearchX, tone: 'warning' },
  emptyClipboard: { icon: ClipboardX, tone: 'primary' },
  unreadableFile: { icon: FileX, tone: 'error' },
  damagedClassTest: { icon: ShieldAlert, tone: 'error' },
  classTestNotSaved: { icon: FileX, tone: 'error' },
  damagedListFile: { icon: FileX, tone: 'error' },
  incompleteLink: { icon: Unlink, tone: 'warning' },
  unsupportedVersion: { icon: CircleArrowUp, tone: 'primary' },
  byteCount: { icon: Layers, tone: 'warning' },
  itemCount: { icon: Layers, tone: 'warning' },
  spreadsheet: { icon: FileSpreadsheet, tone: 'primary' },
  document: { icon: FileText, tone: 'primary' },
  pdf: { icon: FileText, tone: 'primary' },
  image: { icon: Image, tone: 'primary' },
  ankiPackage: { icon: Package, tone: 'primary' },
  webPage: { icon: Globe, tone: 'primary' },
  other: { icon: FileX, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'warning' },
  notFound: { icon: SearchX, tone: 'warning' },
  accessDenied: { icon: Lock, tone: 'warning' },
  timeout: { icon: Hourglass, tone: 'warning' },
  downloadFailed: { icon: CloudAlert, tone: 'error' },
}
