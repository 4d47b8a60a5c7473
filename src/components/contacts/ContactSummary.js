import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Avatar,
  Button,
  CARD_PADDING,
  Column,
  DetailRow,
  LabeledFigure,
  ListCard,
  Row,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { getBalanceStatus } from './balances'

/** The balance, in total and per POS, above `actions`: `Button` props, or falsy to skip one. */
export function ContactSummary({ contact, actions }) {
  const { t } = useTranslation('contacts')
  const { formatMoney, formatValue } = useFormat()
  const { posUnits } = useSession()
  // A stored contact has no balance.
  const { balance, posBalances = [] } = contact
  const status = balance ? getBalanceStatus(contact) : 'unknown'
  // The total is shown without its sign, so its parts follow that sign.
  const sign = Big(balance ?? 0).lt(0) ? -1 : 1
  const buttons = actions.filter(Boolean)

  return (
    <ListCard>
      <Column gap="sm" style={styles.balance}>
        <Row>
          <LabeledFigure
            label={t(`balance.${status}`)}
            value={formatValue(balance && Big(balance).abs(), 'money')}
            isFlexible
          />
          <Avatar name={contact.name} size={52} />
        </Row>
        {posUnits.length > 1 &&
          posBalances.map((posBalance) => (
            <DetailRow
              key={posBalance.posId}
              label={findById(posUnits, posBalance.posId)?.name}
              value={formatMoney(Big(posBalance.balance).times(sign))}
            />
          ))}
      </Column>
      {buttons.length > 0 && (
        <Row gap="xs">
          {buttons.map((button) => (
            <Button key={button.label} variant="link" isFlexible {...button} />
          ))}
        </Row>
      )}
    </ListCard>
  )
}

const styles = StyleSheet.create({ balance: { padding: CARD_PADDING } })
