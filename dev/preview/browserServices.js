import { createFakeServices } from '../services/fakeServices'
import { browserConnectivity } from './browserConnectivity'
import { browserFiles } from './browserFiles'
import { browserKeyValueStore } from './browserKeyValueStore'
import { browserLocation } from './browserLocation'
import { browserPrinting } from './browserPrinting'
import { browserSharing } from './browserSharing'

/** The preview talks to the real server, and uses the browser where it can stand in for a phone. */
export const browserServices = createFakeServices({
  apiUrl: `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`,
  fetch: (request) => window.fetch(request),
  openWebSocket: (url) => new WebSocket(url),
  connectivity: browserConnectivity,
  files: browserFiles,
  keyValueStore: browserKeyValueStore,
  location: browserLocation,
  printing: browserPrinting,
  sharing: browserSharing,
})
