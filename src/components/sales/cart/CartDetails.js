import { useTranslation } from 'react-i18next'
import { Chip, Column, ListCard, Row } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { useReturnToSell } from '../useSaleNavigation'
import { FieldRow } from './FieldRow'
import { useFieldRows } from './useFieldRows'

/** The shortcuts below the lines, and each header field that has a value or an error. */
export function CartDetails({ cart, errors, onEdit }) {
  const { t } = useTranslation('sales')
  const { canOverridePrice, role } = useSession().member
  const returnToSell = useReturnToSell()
  const rows = Object.entries(useFieldRows(cart))
    .filter(([name]) => cart[name] || errors[name])
    .filter(([name]) => !(name === 'agentId' && role === 'agent'))
  return (
    <Column gap="sm">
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
      {rows.length > 0 && (
        <ListCard>
          {rows.map(([name, row]) => (
            <FieldRow key={name} {...row} error={errors[name]} onPress={() => onEdit(name)} />
          ))}
        </ListCard>
      )}
    </Column>
  )
}
