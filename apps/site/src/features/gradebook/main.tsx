import { PageHeading } from '../../components/PageHeading'
import { renderPage } from '../../render-page'

renderPage('gradebook', <PageHeading title="Word lists" description="Ready to practise." />)
