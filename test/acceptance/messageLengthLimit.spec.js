import { launchOperatorApp, openConversation, typeMessage } from '../support/messages/conversationDriver'

const RED = 'rgb(179, 38, 30)'
const GRAY = 'rgb(74, 85, 99)'

const getTextColor = locator => locator.evaluate(element => getComputedStyle(element).color)

async function typeCharacters(characterCount) {
  const app = await launchOperatorApp('Q7LEN')
  await openConversation(app, 'Q7PRE')
  await typeMessage(app, 'x'.repeat(characterCount))
  return app
}

describe('a message draft', () => {
  it('of 67 characters has a gray counter and can be sent', async () => {
    const app = await typeCharacters(67)

    expect(await getTextColor(app.getByText('67/67'))).toBe(GRAY)
    await expect(app.getByRole('button', { name: 'Send' })).not.toBeDisabled()
  })

  it('of 68 characters has a red counter and cannot be sent', async () => {
    const app = await typeCharacters(68)

    expect(await getTextColor(app.getByText('68/67'))).toBe(RED)
    await expect(app.getByRole('button', { name: 'Send' })).toBeDisabled()
  })
})
