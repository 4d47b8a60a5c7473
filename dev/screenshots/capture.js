/**
 * Saves each scene as screenshots/<project>/<name>.png.
 *
 * A scene is `{ name, url, role, act }`. `role` is a demo login, 'new' for an empty business, or
 * null for signed out. `act({ app, page })` taps on from `url`.
 */
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { API_URL } from '../../e2e/support/addresses'
import { registerBusiness } from '../../e2e/support/api'
import { expect, test } from '../../e2e/support/fixtures'
import { signInToDemo } from '../demoApi'

const ANIMATION_DURATION_MS = 500
const sceneDirectory = path.join(__dirname, 'scenes')
const scenes = readdirSync(sceneDirectory).flatMap(
  (file) => require(path.join(sceneDirectory, file)).scenes,
)

// How the API answers in each project that shows a screen without its data.
const REQUEST_HANDLERS = {
  loading() {},
  error: (route) => route.fulfill({ status: 500 }),
  offline: (route) => route.abort(),
}

async function openScene({ app, page }, { url, role = 'admin' }) {
  if (role === null) return page.goto(url)
  if (role === 'new') return app.openAs(await registerBusiness(), url)
  const demo = await signInToDemo(role, API_URL)
  return app.openAs(demo, await demo.fillPlaceholders(url))
}

function isSceneInProject({ url, role = 'admin', act }, project) {
  if (project === 'light' || project === 'dark') return true
  if (act || role === null || role === 'new') return false
  return project !== 'empty' || (['admin', 'manager'].includes(role) && !url.includes('{'))
}

for (const scene of scenes) {
  test.describe(() => {
    test.skip(() => !isSceneInProject(scene, test.info().project.name))

    test(scene.name, async ({ app, context, page }, { project: { name: project } }) => {
      if (project in REQUEST_HANDLERS) await page.route(`${API_URL}/**`, REQUEST_HANDLERS[project])
      await openScene({ app, page }, project === 'empty' ? { ...scene, role: 'new' } : scene)
      await expect(page.locator('#root')).not.toBeEmpty()
      await context.setOffline(project === 'offline')
      await scene.act?.({ app, page })

      const skeletons = page.getByRole('progressbar', { name: 'Loading', exact: true })
      if (project !== 'loading') await expect(skeletons).toHaveCount(0)
      await page.waitForTimeout(ANIMATION_DURATION_MS)
      await page.screenshot({ path: `screenshots/${project}/${scene.name}.png` })
    })
  })
}
