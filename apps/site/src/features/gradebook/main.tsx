import { renderPage } from '../../render-page'
import { GradebookPage } from './GradebookPage'

renderPage('gradebook', <GradebookPage />)
