export { NewListScreen as default } from '../../features/lists/list-editor/NewListScreen'
