import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { sharing } from './sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

test('shares text as the message of the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

  await sharing.shareText('K7QM-2XWD-9RTB')

  expect(Share.share).toHaveBeenCalledWith({ message: 'K7QM-2XWD-9RTB' })
})

test('shares a file with its MIME type', async () => {
  await sharing.shareFile({ uri: 'file:///cache/a.csv', name: 'a.csv', mimeType: 'text/csv' })

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.csv', { mimeType: 'text/csv' })
})
