/** HTML for printing. Text must pass through `escapeHtml` or `renderText`. */

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** An element with escaped `text`, or nothing if `text` is empty. */
export function renderText(tagName, text) {
  return text ? `<${tagName}>${escapeHtml(text)}</${tagName}>` : ''
}

export function renderPage({ title, styles, elements }) {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderText('title', title)}
<style>${styles}</style>
</head>
<body>${elements.join('\n')}</body>
</html>`
}
