import { type ReactElement, useState } from 'react'

import { Button } from '../../components/Button'
import { Dialog } from '../../components/Dialog'

interface PasteDialogProps {
  onSubmit: (text: string) => void
  onClose: () => void
}

export function PasteDialog({ onSubmit, onClose }: PasteDialogProps): ReactElement {
  const [text, setText] = useState('')
  return (
    <Dialog
      title="Paste a result"
      onClose={onClose}
      actions={
        <Button disabled={!text.trim()} onClick={() => onSubmit(text)}>
          Read text
        </Button>
      }
    >
      <p className="muted">
        Copy the whole e-mail, down to its last END line. You can paste several at once.
      </p>
      <label className="stack-tight">
        <span className="label">Text of the e-mail</span>
        {/* Some browsers send the text of a spell-checked field to a server. */}
        <textarea
          rows={8}
          spellCheck={false}
          data-autofocus
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
      </label>
    </Dialog>
  )
}
