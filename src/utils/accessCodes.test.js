import { formatAccessCode } from './accessCodes'

test.each([
  ['', 3, ''],
  ['k7qm2', 3, 'K7QM-2'],
  ['K7QM-', 3, 'K7QM'],
  [' k7qm 2xwd 9rtb ', 3, 'K7QM-2XWD-9RTB'],
  ['K7QM-2XWD-9RTBX', 3, 'K7QM-2XWD-9RTB'],
  ['Join Fish-Chip-Shop and enter:\n\nK7QM-2XWD-9RTB\n\nIt works once.', 3, 'K7QM-2XWD-9RTB'],
  ['123456789', 2, '1234-5678'],
])('formats %p in %d groups as %p', (text, groupCount, expectedCode) => {
  expect(formatAccessCode(text, groupCount)).toBe(expectedCode)
})
