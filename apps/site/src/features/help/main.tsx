import { renderPage } from '../../render-page'
import { HelpPage } from './HelpPage'

renderPage('help', <HelpPage />)
