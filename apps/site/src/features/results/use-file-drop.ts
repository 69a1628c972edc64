import { useEffect, useEffectEvent, useState } from 'react'

/**
 * Accepts files dropped anywhere on the page, since by default the browser would leave the page
 * to open them. Returns whether files are being dragged over it.
 */
export function useFileDrop(onDrop: (files: File[]) => void): boolean {
  const [isDragging, setIsDragging] = useState(false)

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return
    event.preventDefault()
    setIsDragging(event.type === 'dragover' || event.relatedTarget !== null)
    if (event.type === 'drop') onDrop(Array.from(event.dataTransfer.files))
  })

  useEffect(() => {
    const controller = new AbortController()
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, handleDragEvent, { signal: controller.signal })
    }
    return () => controller.abort()
  }, [])

  return isDragging
}
