export { EditListScreen as default } from '../../../features/lists/list-editor/EditListScreen'
