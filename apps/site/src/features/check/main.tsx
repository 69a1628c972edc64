import { PageHeading } from '../../components/PageHeading'
import { renderPage } from '../../render-page'

renderPage('check', <PageHeading title="Word lists" description="Ready to practise." />)
