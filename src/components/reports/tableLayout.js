export const CELL_PADDING = 12

// The average width of a character at the cell's font size, and of one in a capital heading.
const CELL_CHARACTER_WIDTH = 8.6
const HEADING_CHARACTER_WIDTH = 8
const SORT_ICON_WIDTH = 16
const MAX_TEXT_WIDTH = 220
const MAX_PINNED_FRACTION = 0.42
const NUMERIC_TYPES = ['money', 'quantity', 'percent', 'hours', 'integer']

export function isNumericColumn(column) {
  return NUMERIC_TYPES.includes(column.type)
}

/** The length of the longer line when `label` is broken in two at the best space. */
function countHeadingCharacters(label) {
  const lineLengths = [...label.matchAll(/ /g)].map(({ index }) =>
    Math.max(index, label.length - index - 1),
  )
  return Math.min(label.length, ...lineLengths)
}

function estimateColumnWidth(column, texts, fontScale) {
  const characterCount = texts.reduce((count, text) => Math.max(count, text.length), 0)
  const contentWidth = Math.max(
    characterCount * CELL_CHARACTER_WIDTH,
    countHeadingCharacters(column.label) * HEADING_CHARACTER_WIDTH + SORT_ICON_WIDTH,
  )
  const width = Math.ceil(contentWidth * fontScale) + 2 * CELL_PADDING
  // Text may wrap, but a figure must stay whole.
  return isNumericColumn(column) ? width : Math.min(width, MAX_TEXT_WIDTH)
}

/**
 * Gives each column a `width` from its label and `listTexts(column)`. Rows are virtualized, so the
 * widths can't be measured. The first column takes whatever the others leave of `viewportWidth`.
 */
export function layOutColumns(columns, { listTexts, viewportWidth, fontScale }) {
  const [pinnedWidth, ...widths] = columns.map((column) =>
    estimateColumnWidth(column, listTexts(column), fontScale),
  )
  const remainingWidth = viewportWidth - widths.reduce((sum, width) => sum + width, 0)
  const maxPinnedWidth = Math.round(viewportWidth * MAX_PINNED_FRACTION)
  widths.unshift(Math.max(remainingWidth, Math.min(pinnedWidth, maxPinnedWidth)))
  return columns.map((column, index) => ({ ...column, width: widths[index] }))
}

/** The order after a press on `column`: reversed if it is the current one, else its natural order. */
export function getNextSort(sort, column) {
  const isDescending = sort?.key === column.key ? !sort.isDescending : column.type !== 'text'
  return { key: column.key, isDescending }
}
