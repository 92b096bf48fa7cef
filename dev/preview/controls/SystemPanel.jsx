import { OutputField, Panel } from './fields'
import { usePolledValue } from './usePolledValue'

/** Shows what a phone would present outside the app. */
export function SystemPanel({ services: { background, device } }) {
  const backgroundServiceText = usePolledValue(() => background.runningOptions?.description)
  const openedUrl = usePolledValue(() => device.openedUrls.at(-1))
  const clipboardText = usePolledValue(() => device.clipboardText)
  return (
    <Panel title="Outside the app">
      <OutputField label="Background service">{backgroundServiceText}</OutputField>
      <OutputField label="Opened link">{openedUrl}</OutputField>
      <OutputField label="Clipboard">{clipboardText}</OutputField>
    </Panel>
  )
}
