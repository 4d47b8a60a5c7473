import { fireEvent, screen } from '@testing-library/react-native'
import { fakeMap } from '@/dev/services/fakeMap'
import { advanceTime, pressButton } from '@/dev/testing/renderApp'
import { AGENT, renderWithStaff } from '@/dev/testing/staff'

const unavailableMap = { ...fakeMap, isAvailable: () => false }

describe('the live map', () => {
  test('labels a pin with the age of its ping', async () => {
    await renderWithStaff('/staff/map')

    expect(await screen.findByLabelText('Jonas Berg, 10m ago')).toBeOnTheScreen()
  })

  test('marks a member as stale after 15 minutes without a ping', async () => {
    await renderWithStaff('/staff/map')
    await screen.findByText('Live')

    jest.setSystemTime(new Date('2027-03-15T12:05:00Z'))
    await advanceTime(10_000)

    expect(screen.getByText('Stale')).toBeOnTheScreen()
  })

  test('shows the list alone where no map is available', async () => {
    await renderWithStaff('/staff/map', { map: unavailableMap })

    expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen()
    expect(screen.queryByTestId('map')).toBeNull()
  })
})

describe('playback', () => {
  const routeUrl = `/staff/route?memberId=${AGENT.id}`

  test('plays from the first ping', async () => {
    await renderWithStaff(routeUrl)

    await pressButton('Play')
    await advanceTime(12_100)

    expect(screen.getByText('11:25')).toBeOnTheScreen()
  })

  test('steps back 5 minutes for a screen reader', async () => {
    await renderWithStaff(routeUrl)
    const scrubber = await screen.findByLabelText('Time of day')

    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } })

    expect(screen.getByText('11:45')).toBeOnTheScreen()
  })

  test('shows the empty state when the chosen day has no route', async () => {
    await renderWithStaff(routeUrl)

    await pressButton('Previous day')

    expect(await screen.findByText('No route on this day')).toBeOnTheScreen()
  })

  test('shows the timeline with its gap where no map is available', async () => {
    await renderWithStaff(routeUrl, { map: unavailableMap })

    expect(await screen.findByText('No location')).toBeOnTheScreen()
    expect(screen.queryByTestId('map')).toBeNull()
  })
})
