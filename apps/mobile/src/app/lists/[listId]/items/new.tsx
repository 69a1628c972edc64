export { NewItemScreen as default } from '../../../../features/lists/item-editor/NewItemScreen'
