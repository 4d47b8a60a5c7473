// Times the Sell screen with a large catalog and a slowed CPU. `npm run dev` must be running.
import { chromium } from '@playwright/test'
import { getLaunchOptions, PHONE_CONTEXT } from './chromium.js'
import { signInToDemo } from './demoApi.js'
import { apiUrl, environment } from './environment.mjs'
import { buildLoginEntries } from './services/storedLogin.js'

const PRODUCT_COUNT = 10_000
const CUSTOMER_COUNT = 20_000
const CPU_SLOWDOWN = 4
const SEARCHES = ['espresso', 'olive oil', 'bread 12']
const TAP_COUNT = 24
const VISIBLE_TILE_COUNT = 8
const SETTLE_TIME_MS = 700

function repeatRecords(records, recordCount) {
  return Array.from({ length: recordCount }, (_, index) => {
    const record = records[index % records.length]
    return { ...record, id: crypto.randomUUID(), name: `${record.name} ${index}` }
  })
}

/** Runs in the page. Times an input event to the next paint, and to that of its last DOM change. */
function observeLatency() {
  let startTime
  const recordAfterPaint = (name) =>
    requestAnimationFrame(() =>
      setTimeout(() => (window.latency[name] = performance.now() - startTime)),
    )
  function startSample(event) {
    startTime = event.timeStamp
    window.latency = {}
    recordAfterPaint('first paint')
  }
  window.addEventListener('click', startSample, { capture: true })
  window.addEventListener('keydown', startSample, { capture: true })
  const observer = new MutationObserver(() => recordAfterPaint('tiles updated'))
  observer.observe(document.body, { subtree: true, childList: true, characterData: true })
}

async function reportLatency(page, label, actions) {
  const samples = []
  for (const runAction of actions) {
    await runAction()
    await page.waitForTimeout(SETTLE_TIME_MS)
    samples.push(await page.evaluate(() => window.latency))
  }
  for (const name of ['first paint', 'tiles updated']) {
    // A keystroke that leaves the visible results unchanged updates no tile.
    const latencies = samples.map((sample) => Math.round(sample[name])).filter(Boolean)
    latencies.sort((left, right) => left - right)
    const median = latencies[Math.floor(latencies.length / 2)]
    console.log(`${label}, ${name}: median ${median} ms, max ${latencies.at(-1)} ms`)
  }
}

const { login, getJson } = await signInToDemo('manager', apiUrl)
const demoCatalog = await getJson('/catalog/changes?since=0')
const products = repeatRecords(demoCatalog.products, PRODUCT_COUNT).map((product) => ({
  ...product,
  unit: null,
}))
const contacts = repeatRecords(demoCatalog.contacts, CUSTOMER_COUNT)
const quantities = Object.fromEntries(products.map(({ id }) => [id, '500.000']))

const origin = `http://localhost:${environment.PREVIEW_PORT}`
const browser = await chromium.launch(getLaunchOptions())
const storageState = { cookies: [], origins: [{ origin, localStorage: buildLoginEntries(login) }] }
const page = await browser.newPage({ ...PHONE_CONTEXT, storageState })
const stubReply = (pattern, json) => page.route(pattern, (route) => route.fulfill({ json }))
await stubReply(/catalog\/changes/, { ...demoCatalog, products, contacts })
await stubReply(/stock-levels\/quantities/, { quantities, revision: 1 })
// React's development build is several times slower than the one that ships.
await page.route(/\.bundle\?/, (route) =>
  route.continue({ url: route.request().url().replace('dev=true', 'dev=false') }),
)

await page.goto(`${origin}/sale`, { timeout: 0 })
const tiles = page.locator('[aria-label*="in stock"]')
await tiles.first().waitFor()
await page.waitForLoadState('networkidle')
const tileBoxes = await Promise.all((await tiles.all()).map((tile) => tile.boundingBox()))
await page.evaluate(observeLatency)
const devtools = await page.context().newCDPSession(page)
await devtools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN })

const taps = Array.from({ length: TAP_COUNT }, (_, index) => {
  const { x, y, width, height } = tileBoxes[index % VISIBLE_TILE_COUNT]
  return () => page.mouse.click(x + width / 2, y + height / 2, { delay: 100 })
})
await reportLatency(page, 'Add an item', taps)

await page.getByLabel('Name, SKU or barcode').focus()
const keys = SEARCHES.flatMap((search) => [...search, ...Array(search.length).fill('Backspace')])
const keystrokes = keys.map((key) => () => page.keyboard.press(key))
await reportLatency(page, 'Search keystroke', keystrokes)

console.log(`Tiles mounted: ${await tiles.count()} of ${PRODUCT_COUNT}`)
await browser.close()
