import { buildCallUrl, buildMailUrl } from './contactLinks'

test.each([
  ['555 0102', 'tel:5550102'],
  ['(415) 555-0102 ext. 12', 'tel:4155550102'],
  ['Shop: +44 (0)20 7946 0958', 'tel:+442079460958'],
  ['ask at the bar', null],
  [null, null],
])('buildCallUrl converts %j to %j', (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl)
})

test('buildMailUrl encodes the characters that would start mail headers', () => {
  expect(buildMailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com')
})
