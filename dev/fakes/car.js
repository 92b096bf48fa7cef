import { createFakeAutoPlay } from './headUnit/createFakeAutoPlay.js'
import { createHeadUnit } from './headUnit/createHeadUnit.js'
import { createTemplateHost } from '../../src/services/car/createTemplateHost.js'

/** The app's own session logic over a simulated head unit, which a test or the preview operates through `headUnit`. */
export function createFakeCarHost() {
  const headUnit = createHeadUnit()
  return {
    ...createTemplateHost(createFakeAutoPlay(headUnit)),
    getPlatform: () => headUnit.getState().platform,
    openUrl: headUnit.openUrl,
    headUnit
  }
}
