import {
  addDraft,
  addPostedDocument,
  buildLine,
  DOCUMENT_ID,
  renderEditor,
} from '@/dev/testing/documents'
import { advanceTime, pressButton } from '@/dev/testing/renderApp'
import { EditableLine } from '../editing/EditableLine'

jest.mock('../editing/EditableLine', () => ({
  EditableLine: jest.fn(jest.requireActual('../editing/EditableLine').EditableLine),
}))

const lines = [buildLine('Espresso beans 1 kg', '2'), buildLine('Aged cheddar', '2')]

test.each([
  {
    params: { type: 'purchase', draftId: DOCUMENT_ID },
    arrange: ({ api }) => addDraft(api, { type: 'purchase', lines }),
  },
  {
    params: { type: 'sale_return', originalId: DOCUMENT_ID },
    arrange: ({ api }) => addPostedDocument(api, { type: 'sale', lines }),
  },
])('a quantity step in a $params.type renders only its own line', async ({ params, arrange }) => {
  await renderEditor(params, { arrange })
  await advanceTime(500)
  EditableLine.mockClear()

  await pressButton('One more Espresso beans 1 kg')

  const renderedNames = new Set(EditableLine.mock.calls.map(([props]) => props.name))
  expect([...renderedNames]).toEqual(['Espresso beans 1 kg'])
})
