import { render, screen } from '@testing-library/react-native'

import { StationSymbol } from './StationSymbol'

it('draws the overlay character', () => {
  render(<StationSymbol symbolTable="I" symbolCode="&" />)

  expect(screen.getByText('I', { includeHiddenElements: true })).toBeTruthy()
})

it('is hidden from screen readers', () => {
  render(<StationSymbol symbolTable="I" symbolCode="&" />)

  expect(screen.queryByText('I')).toBeNull()
})
