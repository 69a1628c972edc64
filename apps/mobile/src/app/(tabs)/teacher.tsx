export { TeacherScreen as default } from '../../features/teacher/TeacherScreen'
