import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Polyline, Svg } from 'react-native-svg'
import { FakeStreets, formatPoints } from './FakeStreets'

const INITIAL_SIZE = { width: 390, height: 320 }
// Larger than any pin, which is centered in it.
const PIN_BOX_SIZE = 200

/** Returns the visible bounds and the function that converts a coordinate to `{ x, y }`. */
function createViewport(region, { width, height }) {
  const aspectRatio = Math.cos((region.latitude * Math.PI) / 180)
  const yScale = Math.min(
    height / region.latitudeDelta,
    width / region.longitudeDelta / aspectRatio,
  )
  const xScale = yScale * aspectRatio
  return {
    south: region.latitude - height / yScale / 2,
    north: region.latitude + height / yScale / 2,
    west: region.longitude - width / xScale / 2,
    east: region.longitude + width / xScale / 2,
    project: ({ latitude, longitude }) => ({
      x: width / 2 + (longitude - region.longitude) * xScale,
      y: height / 2 - (latitude - region.latitude) * yScale,
    }),
  }
}

/** Draws the pins and lines over an invented town. It cannot be panned or zoomed. */
function MapView({ region, pins, lines }) {
  const [size, setSize] = useState(INITIAL_SIZE)
  const viewport = createViewport(region, size)

  function measureMap({ nativeEvent: { layout } }) {
    // A screen that is covered by another has no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout)
  }

  function renderPin({ id, coordinate, label, content, onPress }) {
    const { x, y } = viewport.project(coordinate)
    return (
      <View key={id} style={[styles.pinBox, { left: x, top: y }]}>
        <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      </View>
    )
  }

  return (
    <View testID="map" onLayout={measureMap} style={[StyleSheet.absoluteFill, styles.map]}>
      <Svg width={size.width} height={size.height}>
        <FakeStreets viewport={viewport} />
        {lines.map((line) => (
          <Polyline
            key={line.id}
            points={formatPoints(line.coordinates.map(viewport.project))}
            fill="none"
            stroke={line.color}
            strokeWidth={line.width}
            strokeDasharray={line.dashPattern}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {pins.map(renderPin)}
    </View>
  )
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  pinBox: {
    position: 'absolute',
    width: PIN_BOX_SIZE,
    height: PIN_BOX_SIZE,
    margin: -PIN_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
})

export const fakeMap = { isAvailable: () => true, MapView }
