import { act, fireEvent, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { ServicesContext } from '@/src/context/ServicesContext'
import { registerLocationTask } from '@/src/tracking/locationTask'
import { createFakeApi } from '../fake-api/createFakeApi'
import { createFakeServices } from '../services/fakeServices'
import { buildLoginEntries } from '../services/storedLogin'
import { checkExchange } from './apiContract'

export const TEST_TIME = '2027-03-15T12:00:00Z'

function signIn({ state }, services, role) {
  state.member = state.members.find((member) => member.email === `${role}@example.com`)
  if (role !== 'admin')
    state.posUnits = state.posUnits.filter(({ id }) => state.member.posIds.includes(id))
  const { member, business, posUnits } = state
  for (const { name, value } of buildLoginEntries({
    token: 'fake-token',
    member,
    business,
    posUnits,
  })) {
    services.keyValueStore.setItem(name, value)
  }
}

/**
 * Renders the whole app at `url`, at `TEST_TIME`, against the fake API. `role: null` starts signed
 * out. `arrange({ api, services })` runs first. Other options replace services.
 */
export async function renderApp(url, { role = 'admin', arrange, ...serviceOverrides } = {}) {
  jest.useFakeTimers({ now: new Date(TEST_TIME) })
  const api = createFakeApi({ onExchange: checkExchange })
  const fetch = (request) =>
    services.connectivity.isOnline
      ? api.fetch(request)
      : Promise.reject(new TypeError('Network request failed'))
  const services = createFakeServices({ fetch, ...serviceOverrides })
  registerLocationTask(services)
  arrange?.({ api, services })
  if (role) signIn(api, services, role)

  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>
  const view = renderRouter('./app', { initialUrl: url, wrapper })
  await advanceTime(50)
  return { api, services, getPathname: () => view.getPathname(), unmount: view.unmount }
}

/** Runs pending timers, requests and renders. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Presses the last button named `name`: an open sheet comes after the screen under it. */
export async function pressButton(name, role = 'button') {
  const buttons = await screen.findAllByRole(role, { name })
  fireEvent.press(buttons.at(-1))
  await advanceTime(50)
}

export async function typeText(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text)
  await advanceTime(300)
}

/** Ends the app and starts it again on the same phone storage, with a new fake API. */
export function restartApp({ services, unmount }, url, options) {
  unmount()
  return renderApp(url, { keyValueStore: services.keyValueStore, ...options })
}

export const getButton = (name) => screen.getByRole('button', { name })

export async function setIsOnline(services, isOnline) {
  act(() => services.connectivity.setIsOnline(isOnline))
  await advanceTime(50)
}

export async function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value)
  await advanceTime(50)
}

/** Types `text` and presses the keyboard's return key. */
export async function submitText(label, text) {
  await typeText(label, text)
  fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } })
  await advanceTime(50)
}
