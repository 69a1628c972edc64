export { redirectSystemPath } from '../features/import/incoming-url'
