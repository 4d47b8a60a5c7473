import { resolveApiUrl } from './apiUrl'

const DEVELOPMENT = { isDevelopment: true, metroHostUri: '192.0.2.7:8081', developmentPort: '8000' }

test('a release build uses the HTTPS address without its trailing slash', () => {
  const options = { isDevelopment: false, configuredUrl: 'https://api.example.com/' }

  expect(resolveApiUrl(options)).toBe('https://api.example.com')
})

test.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
  'a release build refuses the address %p',
  (configuredUrl) => {
    expect(() => resolveApiUrl({ isDevelopment: false, configuredUrl })).toThrow('https://')
  },
)

test('development defaults to the host that serves the bundle', () => {
  expect(resolveApiUrl(DEVELOPMENT)).toBe('http://192.0.2.7:8000')
})

test('development accepts a configured HTTP address', () => {
  const options = { ...DEVELOPMENT, configuredUrl: 'http://192.0.2.9:9000' }

  expect(resolveApiUrl(options)).toBe('http://192.0.2.9:9000')
})
