import { render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { map } from './map'

const mockAnimateToRegion = jest.fn()

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }))
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react')
  const { View } = require('react-native')
  function MapView({ ref, children }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }))
    return children
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline: View }
})

const REGION = { latitude: 51.5, longitude: -2.5, latitudeDelta: 0.1, longitudeDelta: 0.1 }

test('is available with a Google Maps key', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = true

  expect(map.isAvailable()).toBe(true)
})

test('is available without a Google Maps key on iOS only', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false

  expect(map.isAvailable()).toBe({ ios: true, android: false }[Platform.OS])
})

test('places a labelled marker at each pin', () => {
  const pin = { id: '1', label: 'Jonas Berg', coordinate: { latitude: 51.5, longitude: -2.5 } }

  render(<map.MapView region={REGION} pins={[pin]} lines={[]} />)

  expect(screen.getByLabelText('Jonas Berg')).toHaveProp('coordinate', pin.coordinate)
})

test('moves to a new region', () => {
  const region = { ...REGION, latitude: 52 }
  render(<map.MapView region={REGION} pins={[]} lines={[]} />)

  screen.rerender(<map.MapView region={region} pins={[]} lines={[]} />)

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(region)
})
