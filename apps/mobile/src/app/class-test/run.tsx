export { ClassTestRunScreen as default } from '../../features/class-test/run/ClassTestRunScreen'
