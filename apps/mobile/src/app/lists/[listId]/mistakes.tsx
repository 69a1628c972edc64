export { MistakeDrillScreen as default } from '../../../features/practice/MistakeDrillScreen'
