import { launchOperatorApp, openConversation, typeMessage } from '../support/messages/conversationDriver'

const RED = 'rgb(179, 38, 30)'
const GRAY = 'rgb(74, 85, 99)'

it.each([
  { length: 67, isDisabled: false, color: GRAY },
  { length: 68, isDisabled: true, color: RED }
])(
  'at $length characters, Send has disabled $isDisabled and the counter is $color',
  async ({ length, isDisabled, color }) => {
    const app = await launchOperatorApp('Q7LEN')
    await openConversation(app, 'Q7PRE')

    await typeMessage(app, 'x'.repeat(length))

    expect(await app.getByText(`${length}/67`).evaluate(counter => getComputedStyle(counter).color)).toBe(color)
    expect(await app.getByRole('button', { name: 'Send' }).isDisabled()).toBe(isDisabled)
  }
)
