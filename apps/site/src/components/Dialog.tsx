import { X } from 'lucide-react'
import { type ReactElement, type ReactNode, useId, useLayoutEffect, useRef } from 'react'

import styles from './Dialog.module.css'

interface DialogProps {
  title: string
  actions: ReactNode
  onClose: () => void
  children: ReactNode
}

/** A modal dialog that is open while mounted. A `data-autofocus` child gets the initial focus. */
export function Dialog({ title, actions, onClose, children }: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null)
  const titleId = useId()

  // The cleanup runs before the element is removed, so close() returns focus to the opener.
  useLayoutEffect(() => {
    const dialog = dialogRef.current
    dialog?.showModal()
    dialog?.querySelector<HTMLElement>('[data-autofocus]')?.focus()
    return () => dialog?.close()
  }, [])

  return (
    <dialog ref={dialogRef} className={styles.dialog} aria-labelledby={titleId} onCancel={onClose}>
      <div className={styles.header}>
        <h2 id={titleId}>{title}</h2>
        <button type="button" className={styles.closeButton} aria-label="Close" onClick={onClose}>
          <X />
        </button>
      </div>
      <div className={`stack ${styles.content}`} tabIndex={0}>
        {children}
      </div>
      <div className={`row ${styles.actions}`}>{actions}</div>
    </dialog>
  )
}
