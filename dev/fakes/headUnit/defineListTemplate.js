import { assertHostRule, assertList, assertStepCount } from './hostLimits.js'

// The map and the list itself.
const INITIAL_STEP_COUNT = 2

function joinRowTexts(sections) {
  return sections.items.flatMap(({ title, detailedText }) => [title.text, detailedText?.text]).join('\n')
}

/** Returns a ListTemplate class that acts on `headUnit`. */
export function defineListTemplate(headUnit) {
  return class ListTemplate {
    constructor(config) {
      this.config = config
      this.stepCount = INITIAL_STEP_COUNT
    }

    async push() {
      const { map, list, platform } = headUnit.getState()
      assertHostRule(map && !list, 'A list must be pushed directly onto the map')
      assertList(this.config, platform)
      headUnit.updateState({ list: { ...this.config, template: this } })
    }

    async updateSections(sections) {
      const { list, platform } = headUnit.getState()
      assertHostRule(list?.template === this, 'templateNotFound: the list has been popped')
      assertList({ ...list, sections }, platform)
      if (joinRowTexts(sections) !== joinRowTexts(list.sections)) this.stepCount += 1
      assertStepCount(this.stepCount, platform)
      headUnit.updateState({ list: { ...list, sections } })
    }
  }
}
