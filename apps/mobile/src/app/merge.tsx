export { MergeScreen as default } from '../features/lists/merge/MergeScreen'
