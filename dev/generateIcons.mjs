// Draws the app icon, adaptive icon and splash image from assets/mark.json.
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import theme from '../src/config/theme.js'
import { getLaunchOptions } from './chromium.js'
import { rootDirectory } from './environment.mjs'

const SIZE = 1024
const assetDirectory = path.join(rootDirectory, 'assets')
const { strokes } = JSON.parse(readFileSync(path.join(assetDirectory, 'mark.json'), 'utf8'))
const colors = theme.lightColors

// `margin` is in the mark's 100 units. Android masks the outer third of an adaptive icon.
const IMAGES = [
  { file: 'icon.png', margin: 0, tileRadius: 0, tileColor: colors.brandTile },
  { file: 'adaptive-icon.png', margin: 30, tileRadius: 0, tileColor: 'none' },
  { file: 'splash-icon.png', margin: 0, tileRadius: 24, tileColor: colors.brandTile },
]

function drawMark({ margin, tileRadius, tileColor }) {
  const extent = 100 + 2 * margin
  const paths = strokes.map(
    (stroke) =>
      `<path d="${stroke.path}" stroke="${colors[stroke.color]}" stroke-width="${stroke.width}"/>`,
  )
  return `<svg viewBox="${-margin} ${-margin} ${extent} ${extent}" style="position:fixed;inset:0"
    fill="none" stroke-linecap="round" stroke-linejoin="round">
    <rect width="100" height="100" rx="${tileRadius}" fill="${tileColor}"/>${paths.join('')}</svg>`
}

const browser = await chromium.launch(getLaunchOptions())
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } })
for (const image of IMAGES) {
  await page.setContent(drawMark(image))
  await page.screenshot({ path: path.join(assetDirectory, image.file), omitBackground: true })
}
await browser.close()
