import { useTranslation } from 'react-i18next'
import { Chip, ListCard, Row } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useSession } from '@/src/context/SessionContext'
import { useReturnToSell } from '../useSaleNavigation'
import { FieldRow } from './FieldRow'
import { useFieldRows } from './useFieldRows'

/** The shortcuts below the lines, and each header field that has a value or an error. */
export function CartDetails({ cart, errors, onEdit }) {
  const { role } = useSession().member
  const rows = Object.entries(useFieldRows(cart))
    .filter(([name]) => cart[name] || errors[name])
    .filter(([name]) => !(name === 'agentId' && role === 'agent'))
  return (
    <>
      {cart.lines.length > 0 && <Shortcuts onEdit={onEdit} />}
      {rows.length > 0 && (
        <ListCard style={{ marginTop: spacing.sm }}>
          {rows.map(([name, row]) => (
            <FieldRow key={name} {...row} error={errors[name]} onPress={() => onEdit(name)} />
          ))}
        </ListCard>
      )}
    </>
  )
}

function Shortcuts({ onEdit }) {
  const { t } = useTranslation('sales')
  const { canOverridePrice } = useSession().member
  const returnToSell = useReturnToSell()
  return (
    <Row gap="sm" isWrapping>
      <Chip icon="add" label={t('cart.item')} onPress={returnToSell} />
      {canOverridePrice && (
        <Chip
          icon="pricetag-outline"
          label={t('receipt.discount')}
          onPress={() => onEdit('fixedDiscount')}
        />
      )}
      <Chip icon="create-outline" label={t('fields.note')} onPress={() => onEdit('note')} />
    </Row>
  )
}
