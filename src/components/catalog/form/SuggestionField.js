import { StyleSheet } from 'react-native'
import { ChipBar, Column, LabeledInput, useFieldBinding } from '@/src/components/common'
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
    <Column>
      <LabeledInput isOptional {...binding} {...props} />
      {matches.length > 0 && (
        <Column style={styles.fullWidth}>
          <ChipBar
            options={matches.map((match) => ({ value: match, label: match }))}
            value={value}
            onChange={(match) => onChange(match === value ? '' : match)}
          />
        </Column>
      )}
    </Column>
  )
}

// The bar has its own margins, and scrolls from edge to edge of the enclosing card.
const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.lg } })
