import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { files } from './files'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

function arrangePickedFile() {
  const uri = files.saveTemporaryFile({ name: 'copy.xlsx', content: new Uint8Array([80, 75, 3]) })
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'March.xlsx' }] })
}

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await files.pickFile()).toBeNull()
})

test('gives a picked file its original name and the size of its copy', async () => {
  arrangePickedFile()

  expect(await files.pickFile()).toMatchObject({ name: 'March.xlsx', size: 3 })
})

test('gives a picked file a form part with the bytes() that expo/fetch reads', async () => {
  arrangePickedFile()

  const { formPart } = await files.pickFile()

  expect([...(await formPart.bytes())]).toEqual([80, 75, 3])
})

test('replaces a saved file of the same name', async () => {
  files.saveTemporaryFile({ name: 'sales.csv', content: 'January and February' })

  const uri = files.saveTemporaryFile({ name: 'sales.csv', content: 'March' })

  expect(await new File(uri).text()).toBe('March')
})
