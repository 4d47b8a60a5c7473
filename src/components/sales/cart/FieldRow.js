import { StyleSheet, View } from 'react-native'
import { CARD_PADDING, FieldError, ListRow } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { getErrorMessage } from '@/src/utils/errorMessages'

/** A `ListRow` with its `error` below. */
export function FieldRow({ error, ...rowProps }) {
  return (
    <>
      <ListRow {...rowProps} />
      {error && (
        <View style={styles.error}>
          <FieldError message={getErrorMessage(error)} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: CARD_PADDING, paddingBottom: spacing.md },
})
