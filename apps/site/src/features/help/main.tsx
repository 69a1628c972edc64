import { PageHeading } from '../../components/PageHeading'
import { renderPage } from '../../render-page'

renderPage('help', <PageHeading title="Word lists" description="Ready to practise." />)
