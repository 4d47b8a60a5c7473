import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useOwnMember } from '@/src/api/members'
import { CARD_PADDING, Column, Figure, ListCard, ListRow, Text } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { describeBalance, describePayTerms } from './payLabels'

/** A member's balance above their pay terms. `actions` are buttons under the balance. */
export function BalanceCard({ member, actions, onEditTerms }) {
  const { t } = useTranslation('people')
  const format = useFormat()
  const isOwn = member.id === useSession().member.id
  const startDate = member.payType !== 'none' && member.payStartDate

  return (
    <ListCard>
      <Column gap="md" style={styles.balance}>
        <Column accessible>
          <Text variant="label" color="textMuted">
            {t('balance.label', { context: isOwn ? 'own' : undefined })}
          </Text>
          <Figure variant="hero">{format.formatValue(member.balance, 'money')}</Figure>
          {member.balance && (
            <Text variant="caption" color="textMuted">
              {describeBalance(member.balance, { isOwn })}
            </Text>
          )}
        </Column>
        {actions}
      </Column>
      <ListRow
        icon="briefcase-outline"
        tone="accent"
        title={describePayTerms(member, format)}
        subtitle={
          startDate ? t('terms.since', { date: format.formatDate(startDate) }) : t('terms.title')
        }
        onPress={onEditTerms}
      />
    </ListCard>
  )
}

/** The session already has the pay terms, so they show while the balance loads. */
export function OwnBalanceCard() {
  const { member } = useSession()
  return <BalanceCard member={useOwnMember().data ?? member} />
}

const styles = StyleSheet.create({ balance: { padding: CARD_PADDING } })
