import { Path, Polyline, Rect } from 'react-native-svg'
import { useColors } from '@/src/hooks/useTheme'

// The grid that the demo's routes follow (seed/routes.py).
const BLOCK_DEGREES = { latitude: 0.002, longitude: 0.003 }
const MAX_BLOCKS_PER_AXIS = 26
const RIVER_SPACING_BLOCKS = 23

export const formatPoints = (points) => points.map(({ x, y }) => `${x},${y}`).join(' ')

function listIndexes(min, max, step) {
  const first = Math.floor(min / step)
  return Array.from({ length: Math.ceil(max / step) - first + 1 }, (_, index) => first + index)
}

/** A repeatable pseudo-random fraction, so that a block keeps its look when the map moves. */
function hashBlock(row, column) {
  return Math.abs(Math.sin(row * 91.7 + column * 47.3) * 1000) % 1
}

/** Side streets divide some blocks into two lots. */
function divideBlock({ x, y, width, height, hash }) {
  const ratio = 0.35 + ((hash * 10) % 0.3)
  if (hash < 0.4) return [{ x, y, width, height }]
  if (hash < 0.7) {
    const rightLot = { x: x + width * ratio + 1, y, width: width * (1 - ratio) - 1, height }
    return [{ x, y, width: width * ratio, height }, rightLot]
  }
  const lowerLot = { x, y: y + height * ratio + 1, width, height: height * (1 - ratio) - 1 }
  return [{ x, y, width, height: height * ratio }, lowerLot]
}

function listBlocks({ south, north, west, east, project }, step) {
  const getStreetWidth = (index) => (index % 4 === 0 ? 5 : 2)
  const projectCorner = (row, column) =>
    project({ latitude: row * step.latitude, longitude: column * step.longitude })

  return listIndexes(south, north, step.latitude).flatMap((row) =>
    listIndexes(west, east, step.longitude).map((column) => {
      const [topLeft, bottomRight] = [
        projectCorner(row + 1, column),
        projectCorner(row, column + 1),
      ]
      const x = topLeft.x + getStreetWidth(column) / 2
      const y = topLeft.y + getStreetWidth(row + 1) / 2
      const width = bottomRight.x - getStreetWidth(column + 1) / 2 - x
      const height = bottomRight.y - getStreetWidth(row) / 2 - y
      return { x, y, width, height, hash: hashBlock(row, column) }
    }),
  )
}

function listRiverPoints({ south, north, west, east, project }, step) {
  const spacing = step.latitude * RIVER_SPACING_BLOCKS
  const baseLatitude = (Math.floor((south + north) / 2 / spacing) + 0.3) * spacing
  const sampleStep = step.longitude / 3
  return listIndexes(west, east, sampleStep).map((index) => {
    const offsetBlocks = Math.sin(index / 11) * 2.5 + Math.sin(index / 4.5) * 0.6
    return project({
      latitude: baseLatitude + offsetBlocks * step.latitude,
      longitude: index * sampleStep,
    })
  })
}

const formatBlocks = (blocks) =>
  blocks
    .flatMap(divideBlock)
    .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`)
    .join('')

/** Streets, parks and a river in place of map tiles, which the preview does not download. */
export function FakeStreets({ viewport }) {
  const colors = useColors()
  const blockCount = Math.max(
    (viewport.east - viewport.west) / BLOCK_DEGREES.longitude,
    (viewport.north - viewport.south) / BLOCK_DEGREES.latitude,
  )
  const scale = Math.ceil(blockCount / MAX_BLOCKS_PER_AXIS)
  const step = {
    latitude: BLOCK_DEGREES.latitude * scale,
    longitude: BLOCK_DEGREES.longitude * scale,
  }
  const blocks = listBlocks(viewport, step)
  const parks = blocks.filter((block) => block.hash < 0.06)
  const river = { points: formatPoints(listRiverPoints(viewport, step)), fill: 'none' }

  return (
    <>
      <Rect width="100%" height="100%" fill={colors.card} />
      <Path d={formatBlocks(blocks)} fill={colors.neutralSoft} />
      <Path d={formatBlocks(parks)} fill={colors.success} fillOpacity={0.16} />
      <Polyline {...river} stroke={colors.card} strokeWidth={19} strokeLinejoin="round" />
      <Polyline {...river} stroke={colors.series[1]} strokeOpacity={0.28} strokeWidth={14} />
    </>
  )
}
