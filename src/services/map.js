import Constants from 'expo-constants'
import { useEffect, useRef } from 'react'
import { Platform, StyleSheet, useColorScheme, View } from 'react-native'
import NativeMapView, { Marker, Polyline } from 'react-native-maps'

const CENTER_ANCHOR = { x: 0.5, y: 0.5 }

/**
 * Fills its parent, and moves to `region` whenever that is a new object.
 *
 * A pin is `{ id, coordinate, label, content, onPress? }`, with `content` centered on `coordinate`.
 * A line is `{ id, coordinates, color, width, dashPattern? }`. Later ones cover earlier ones.
 */
function MapView({ region, pins, lines }) {
  const mapRef = useRef(null)
  useEffect(() => {
    mapRef.current.animateToRegion(region)
  }, [region])

  return (
    <NativeMapView
      ref={mapRef}
      initialRegion={region}
      userInterfaceStyle={useColorScheme() === 'dark' ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
    >
      {lines.map((line, index) => (
        <Polyline
          key={line.id}
          coordinates={line.coordinates}
          strokeColor={line.color}
          strokeWidth={line.width}
          lineDashPattern={line.dashPattern}
          zIndex={index}
        />
      ))}
      {pins.map((pin, index) => (
        <Marker
          key={pin.id}
          coordinate={pin.coordinate}
          anchor={CENTER_ANCHOR}
          zIndex={index}
          accessibilityLabel={pin.label}
          onPress={pin.onPress}
        >
          {/* Android draws a marker as a bitmap. Replacing the child makes it draw again. */}
          <View key={pin.label} collapsable={false}>
            {pin.content}
          </View>
        </Marker>
      ))}
    </NativeMapView>
  )
}

export const map = {
  // Google Maps crashes when it is mounted without an API key.
  isAvailable: () => Platform.OS !== 'android' || Constants.expoConfig.extra.hasGoogleMapsKey,
  MapView,
}
