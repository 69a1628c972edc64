export { EditItemScreen as default } from '../../../../features/lists/item-editor/EditItemScreen'
