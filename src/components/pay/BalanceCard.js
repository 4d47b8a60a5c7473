import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useOwnMember } from '@/src/api/members'
import { CARD_PADDING, Column, LabeledFigure, ListCard, ListRow } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { describePayBalance, describePayTerms } from './payLabels'

/** A member's balance above their pay terms. `actions` are buttons under the balance. */
export function BalanceCard({ member, actions, onEditTerms }) {
  const { t } = useTranslation('people')
  const formatters = useFormat()
  const isOwn = member.id === useSession().member.id
  const startDate = member.payType !== 'none' && member.payStartDate

  return (
    <ListCard>
      <Column gap="md" style={styles.balance}>
        <LabeledFigure
          label={t('balance.label', { context: isOwn ? 'own' : undefined })}
          value={formatters.formatValue(member.balance, 'money')}
          caption={member.balance && describePayBalance(member.balance, { isOwn })}
        />
        {actions}
      </Column>
      <ListRow
        icon="briefcase-outline"
        tone="accent"
        title={describePayTerms(member, formatters)}
        subtitle={
          startDate
            ? t('terms.since', { date: formatters.formatDate(startDate) })
            : t('terms.title')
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
