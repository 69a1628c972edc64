export { ClassTestStartScreen as default } from '../../features/class-test/start/ClassTestStartScreen'
