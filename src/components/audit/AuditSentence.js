import { StyleSheet } from 'react-native'
import { Text } from '@/src/components/common'
import { fonts } from '@/src/config/theme'
import { describeAction, getActorName } from './auditSentences'

export function AuditSentence({ event }) {
  return (
    <Text variant="detail">
      <Text variant="detail" style={styles.actor}>
        {getActorName(event)}
      </Text>{' '}
      {describeAction(event)}
    </Text>
  )
}

const styles = StyleSheet.create({ actor: { fontFamily: fonts.semibold } })
