import { Header } from './Header'
import { Screen, ScreenContent } from './Screen'

/** A screen that has only a status to show. Other props go to its `Header`. */
export function StatusScreen({ children, ...headerProps }) {
  return (
    <Screen header={<Header {...headerProps} />}>
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  )
}
