import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SearchField } from '@/src/components/common'

/** Takes a typed barcode in place of the camera. */
function Viewfinder({ onScan, style }) {
  const [code, setCode] = useState('')
  return (
    <View style={[style, styles.viewfinder]}>
      <SearchField
        value={code}
        onChange={setCode}
        placeholder="Type a barcode"
        onSubmitEditing={() => onScan(code)}
      />
    </View>
  )
}

const styles = StyleSheet.create({ viewfinder: { justifyContent: 'center', padding: 64 } })

export const fakeScanner = { requestPermission: async () => true, Viewfinder }
