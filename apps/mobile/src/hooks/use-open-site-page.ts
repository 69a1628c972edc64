import { useTranslation } from 'react-i18next'

import { useDependencies } from '../platform/dependencies'
import { useExclusiveMutation } from './use-exclusive-mutation'

const SITE_PAGE_PATHS = {
  wordLists: '',
  checker: 'check/',
  gradebook: 'gradebook/',
  help: 'help/',
  classroomHelp: 'help/#classroom-tablets',
  sendingAccountHelp: 'help/#sending-account',
}

type SitePage = keyof typeof SITE_PAGE_PATHS

export function useOpenSitePage(): (page: SitePage) => void {
  const { t } = useTranslation()
  const { browser, siteAddresses } = useDependencies()
  return useExclusiveMutation({
    mutationFn: (page: SitePage) => browser.openUrl(siteAddresses.siteUrl + SITE_PAGE_PATHS[page]),
    meta: { errorMessage: t('common.browserError') },
  }).mutate
}
