import { hasSameContent } from './hasSameContent'

// The values of the `{distance}` and `{duration}` placeholders are not part of these texts.
function getStaticTexts(config) {
  return config && [config.title.text, config.sections.items.map(row => [row.title.text, row.detailedText?.text])]
}

/**
 * Keeps at most one list template above the map. Android Auto counts each change of a row's text as a step, and closes
 * an app that exceeds five. Popping restores the steps, so a list whose texts change is replaced instead of updated.
 */
export function createListController({ HybridAutoPlay, ListTemplate }, enqueueOperation) {
  let requestedConfig = null
  let visibleList = null

  function pushList(config) {
    const list = { config }
    function handlePopped() {
      if (visibleList !== list) return
      visibleList = null
      config.onPopped()
    }
    list.template = new ListTemplate({ ...config, onPopped: handlePopped })
    visibleList = list
    return list.template.push()
  }

  async function applyRequest() {
    const config = requestedConfig
    if (visibleList && !hasSameContent(getStaticTexts(visibleList.config), getStaticTexts(config))) {
      visibleList = null
      await HybridAutoPlay.popToRootTemplate()
    }
    if (!config) return

    if (!visibleList) {
      await pushList(config)
    } else if (!hasSameContent(visibleList.config, config)) {
      visibleList.config = config
      await visibleList.template.updateSections(config.sections)
    }
  }

  return {
    /** `config` is that of a ListTemplate with one section, or null. Its `onPopped` reports a pop by the car only. */
    setList(config) {
      requestedConfig = config
      enqueueOperation(applyRequest)
    }
  }
}
