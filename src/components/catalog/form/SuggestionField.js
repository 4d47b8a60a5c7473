import { ScrollView, StyleSheet } from 'react-native'
import { Chip, Column, LabeledInput, useFieldBinding } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { normalizeSearchText } from '@/src/utils/search'

const MAX_SUGGESTION_COUNT = 20

/** An optional text field above the `suggestions` that contain what is typed. */
export function SuggestionField({ name, suggestions, ...props }) {
  const binding = useFieldBinding(name)
  const { value, onChange } = binding
  const search = suggestions.includes(value) ? '' : normalizeSearchText(value.trim())
  const matches = suggestions
    .filter((suggestion) => normalizeSearchText(suggestion).includes(search))
    .slice(0, MAX_SUGGESTION_COUNT)
  return (
    <Column gap="xs">
      <LabeledInput isOptional {...binding} {...props} />
      {matches.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.suggestions}
        >
          {matches.map((match) => (
            <Chip
              key={match}
              label={match}
              isSelected={match === value}
              onPress={() => onChange(match === value ? '' : match)}
            />
          ))}
        </ScrollView>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({ suggestions: { gap: spacing.sm } })
