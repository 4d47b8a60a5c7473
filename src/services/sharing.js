import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

export const sharing = {
  shareText: (message) => Share.share({ message }),
  /** @param {{ uri: string, name: string, mimeType: string }} file */
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
}
