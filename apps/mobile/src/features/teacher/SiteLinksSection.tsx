import ExternalLink from 'lucide-react-native/icons/external-link'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Table from 'lucide-react-native/icons/table'
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../components/ActionRow'
import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import { useOpenSitePage } from '../../hooks/use-open-site-page'

const SITE_LINKS = [
  { page: 'classroomHelp', icon: TabletSmartphone, tone: 'primary' },
  { page: 'gradebook', icon: Table, tone: 'success' },
  { page: 'checker', icon: ShieldCheck, tone: 'warning' },
] as const

export function SiteLinksSection(): JSX.Element {
  const { t } = useTranslation()
  const openSitePage = useOpenSitePage()
  return (
    <Section title={t('teacher.links.section')}>
      <RowGroup>
        {SITE_LINKS.map(({ page, icon, tone }) => (
          <ActionRow
            key={page}
            icon={icon}
            tone={tone}
            title={t(`teacher.links.${page}.title`)}
            description={t(`teacher.links.${page}.description`)}
            trailingIcon={ExternalLink}
            onPress={() => openSitePage(page)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
