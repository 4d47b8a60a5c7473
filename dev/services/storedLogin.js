/** The key-value entries with which the stand-in services start signed in. */
function buildLoginEntries({ token, ...session }) {
  return [
    { name: 'token', value: token },
    { name: 'v1:session:current', value: JSON.stringify(session) },
  ]
}

module.exports = { buildLoginEntries }
