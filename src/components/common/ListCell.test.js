import { render, screen } from '@testing-library/react-native'
import { ListCell } from './ListCell'

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 60 } } }

function renderCell() {
  const onLayout = jest.fn()
  render(<ListCell testID="cell" index={2} onLayout={onLayout} />)
  return { onLayout, emitLayout: screen.getByTestId('cell').props.onLayout }
}

test('forwards the layout event of a mounted row', () => {
  const { onLayout, emitLayout } = renderCell()

  emitLayout(LAYOUT_EVENT)

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT)
})

test('drops a layout event that arrives after the row is removed', () => {
  const { onLayout, emitLayout } = renderCell()
  screen.unmount()

  emitLayout(LAYOUT_EVENT)

  expect(onLayout).not.toHaveBeenCalled()
})
