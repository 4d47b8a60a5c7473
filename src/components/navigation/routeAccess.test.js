import { act } from '@testing-library/react-native'
import { router } from 'expo-router'
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { advanceTime, renderApp } from '@/dev/testing/renderApp'

const EXAMPLE_ID = '23a0c930-1df2-47c8-b24e-ce7226a990d7'

function convertRouteFileToUrl(file) {
  const segments = file
    .replace(/\.js$/, '')
    .split(path.sep)
    .filter((segment) => segment !== 'index' && !segment.startsWith('('))
  return `/${segments.join('/').replace(/\[\w+\]/g, EXAMPLE_ID)}`
}

const URLS = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.js') && !/^[_+]/.test(path.basename(file)))
  .map(convertRouteFileToUrl)

test.each([
  ['employee', ['', 'me', 'account', 'sync']],
  ['agent', ['', 'me', 'account', 'sync', 'sell', 'sale', 'documents', 'contacts']],
])('an %s can open no screen outside %j', async (role, allowedAreas) => {
  const forbiddenUrls = URLS.filter((url) => !allowedAreas.includes(url.split('/')[1]))
  const { getPathname } = await renderApp('/', { role })
  const openedPaths = new Set()

  for (const url of forbiddenUrls) {
    act(() => router.replace(url))
    await advanceTime(50)
    openedPaths.add(getPathname())
  }

  expect([...openedPaths]).toEqual(['/'])
})

test.each([
  ['employee', '/sell'],
  ['employee', '/contacts'],
  ['agent', '/people'],
  ['agent', '/staff/map'],
])('an %s who starts the app from a link to %s gets Home', async (role, url) => {
  const { getPathname } = await renderApp(url, { role })

  expect(getPathname()).toBe('/')
})
