import { renderPage } from '../../render-page'
import { OpenPage } from './OpenPage'
import { readSharedLink } from './read-shared-link'

// Opening another link in this tab changes only the fragment, which loads no new document.
window.addEventListener('hashchange', () => location.reload())

void readSharedLink(location.href).then((content) =>
  renderPage('open', <OpenPage content={content} />),
)
