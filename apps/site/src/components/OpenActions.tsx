import { createAppLink } from '@tallyword/core'
import { Download, Smartphone } from 'lucide-react'
import type { ReactElement } from 'react'

import { downloadFile } from '../browser/download-file'
import { Button } from './Button'

interface OpenActionsProps {
  siteLink: string
  fileName: string
  fileText: string
}

export function OpenActions({ siteLink, fileName, fileText }: OpenActionsProps): ReactElement {
  return (
    <>
      <Button icon={Smartphone} href={createAppLink(siteLink)}>
        Open in Tallyword
      </Button>
      <Button variant="tonal" icon={Download} onClick={() => downloadFile(fileName, fileText)}>
        Download
      </Button>
    </>
  )
}
