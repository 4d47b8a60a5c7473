/** A coordinate is `{ latitude, longitude }`. A region adds `latitudeDelta` and `longitudeDelta`. */

const EARTH_RADIUS_METERS = 6_371_000
const MIN_REGION_DEGREES = 0.008

const toRadians = (degrees) => (degrees * Math.PI) / 180
const calculateHaversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2

export const toCoordinate = ({ latitude, longitude }) => ({ latitude, longitude })

export function calculateDistanceMeters(start, end) {
  const latitudeFactor = Math.cos(toRadians(start.latitude)) * Math.cos(toRadians(end.latitude))
  const haversine =
    calculateHaversine(end.latitude - start.latitude) +
    latitudeFactor * calculateHaversine(end.longitude - start.longitude)
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine))
}

function fitAxis(values, spanFactor, maxDelta) {
  const [min, max] = [Math.min(...values), Math.max(...values)]
  const delta = (max - min) * spanFactor + MIN_REGION_DEGREES
  return [(min + max) / 2, Math.min(delta, maxDelta)]
}

/** Returns a region around the non-empty `coordinates`, enlarged by `spanFactor`. */
export function fitRegion(coordinates, spanFactor) {
  const latitudes = coordinates.map((coordinate) => coordinate.latitude)
  const longitudes = coordinates.map((coordinate) => coordinate.longitude)
  const [latitude, latitudeDelta] = fitAxis(latitudes, spanFactor, 180)
  const [longitude, longitudeDelta] = fitAxis(longitudes, spanFactor, 360)
  return { latitude, longitude, latitudeDelta, longitudeDelta }
}

export function isInRegion(coordinate, region) {
  return (
    Math.abs(coordinate.latitude - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(coordinate.longitude - region.longitude) <= region.longitudeDelta / 2
  )
}
