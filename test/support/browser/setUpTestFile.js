import { locatorMatchers } from './matchers.js'
import { closeBrowser, closePhonePages } from './phonePages.js'

expect.extend(locatorMatchers)

afterEach(() => closePhonePages(expect.getState().currentTestName))
afterAll(closeBrowser)
