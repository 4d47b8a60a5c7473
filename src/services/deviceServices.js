import { getApiUrl } from '@/src/config/apiUrl'
import { connectivity } from './connectivity'
import { DatePicker } from './DatePicker'
import { files } from './files'
import { haptics } from './haptics'
import { generateId } from './ids'
import { keyValueStore } from './keyValueStore'
import { getDeviceLocale } from './locale'
import { location } from './location'
import { map } from './map'
import { printing } from './printing'
import { scanner } from './scanner'
import { sharing } from './sharing'
import { tokenStore } from './tokenStore'

export const deviceServices = {
  apiUrl: getApiUrl(),
  fetch: (request) => fetch(request),
  openWebSocket: (url) => new WebSocket(url),
  generateId,
  locale: getDeviceLocale(),
  connectivity,
  DatePicker,
  files,
  haptics,
  keyValueStore,
  location,
  map,
  printing,
  scanner,
  sharing,
  tokenStore,
}
