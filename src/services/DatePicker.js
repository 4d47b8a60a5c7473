import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { Button, Sheet } from '@/src/components/common'
import { useColors } from '@/src/hooks/useTheme'

/**
 * The platform's picker, open for as long as it is mounted.
 *
 * @param {{ title: string, mode: 'date' | 'time', value: Date, minimumDate?: Date,
 *   maximumDate?: Date, onSelect: (value: Date) => void, onClose: () => void }} props
 */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />
}

function AndroidDialog({ mode, value, minimumDate, maximumDate, onSelect, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_, selectedValue) => onSelect(selectedValue),
      onDismiss: onClose,
      // Otherwise the picker stays mounted without a dialog, and its field cannot open it again.
      onError: onClose,
    }),
  )
  useEffect(() => {
    openDialog()
  }, [])
  return null
}

function IosSheet({ title, mode, value, minimumDate, maximumDate, onSelect, onClose }) {
  const { t } = useTranslation()
  const colors = useColors()
  const [selectedValue, setSelectedValue] = useState(value)
  const footer = <Button label={t('done')} onPress={() => onSelect(selectedValue)} />
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        onValueChange={(_, changedValue) => setSelectedValue(changedValue)}
        style={styles.picker}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } })
