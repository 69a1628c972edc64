export { ExamplesScreen as default } from '../features/lists/examples/ExamplesScreen'
