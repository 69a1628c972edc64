import { renderPage } from '../../render-page'
import { CheckPage } from './CheckPage'

renderPage('check', <CheckPage />)
