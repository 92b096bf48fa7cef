import { ContentColumn } from './ContentColumn'
import { Header } from './Header'

/**
 * A Header, which takes the remaining props, above a ContentColumn.
 * A tab screen has no back button, and its tab bar covers the bottom inset.
 */
export function Screen({ isTabScreen = false, isFullWidth, children, ...headerProps }) {
  return (
    <>
      <Header hasBackButton={!isTabScreen} {...headerProps} />
      <ContentColumn isFullWidth={isFullWidth} hasBottomInset={!isTabScreen}>
        {children}
      </ContentColumn>
    </>
  )
}
