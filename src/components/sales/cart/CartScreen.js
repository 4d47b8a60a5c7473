import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CardList, Header, HeaderAction, Screen } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { LocationSheet } from '../LocationSheet'
import { SaleGuard } from '../SaleGuard'
import { findFieldErrors } from '../state/cartErrors'
import { useLineErrors, useSale } from '../state/useSale'
import { useSaleLocation } from '../state/useSaleLocation'
import { useReturnToSell } from '../useSaleNavigation'
import { CartDetails } from './CartDetails'
import { CartFooter } from './CartFooter'
import { CartLine } from './CartLine'
import { CartMenu } from './CartMenu'
import { CustomerCard } from './CustomerCard'
import { DiscountSheet } from './DiscountSheet'
import { EmptyCartState } from './EmptyCartState'
import { AgentSheet, DateSheet, NoteSheet } from './FieldSheets'
import { LineSheet } from './LineSheet'
import { RefusalBanner } from './RefusalBanner'

const SHEETS_BY_NAME = {
  menu: CartMenu,
  location: LocationSheet,
  agentId: AgentSheet,
  date: DateSheet,
  fixedDiscount: DiscountSheet,
  note: NoteSheet,
}

export function CartScreen() {
  const { t } = useTranslation('sales')
  return (
    <SaleGuard title={t('cart.title')}>
      <Cart />
    </SaleGuard>
  )
}

function Cart() {
  const { t } = useTranslation('sales')
  const { formatDay, getToday } = useFormat()
  const { pos, warehouse } = useSaleLocation()
  const returnToSell = useReturnToSell()
  const sale = useSale()
  const lineErrors = useLineErrors(sale)
  const fieldErrors = findFieldErrors(sale)
  const [sheetName, setSheetName] = useState(null)
  const [editedLine, setEditedLine] = useState(null)
  const OpenSheet = SHEETS_BY_NAME[sheetName]
  const { cart } = sale

  const header = (
    <Header
      title={t('cart.title')}
      subtitle={[pos.name, warehouse.name, formatDay(cart.date ?? getToday())].join(' · ')}
      onNavigate={returnToSell}
      actions={
        <HeaderAction
          icon="ellipsis-horizontal"
          label={t('common:more')}
          onPress={() => setSheetName('menu')}
        />
      }
    />
  )
  const footer = sale.lines.length > 0 && <CartFooter sale={sale} error={fieldErrors.total} />
  return (
    <Screen header={header} footer={footer}>
      <CardList
        items={sale.lines}
        getKey={(line) => line.key}
        header={
          <>
            {cart.refusal && <RefusalBanner cart={cart} lineErrors={lineErrors} />}
            <CustomerCard error={fieldErrors.contactId} />
          </>
        }
        renderRow={(line) => (
          <CartLine line={line} error={lineErrors[line.key]} onEdit={setEditedLine} />
        )}
        emptyState={<EmptyCartState />}
        footer={<CartDetails cart={cart} errors={fieldErrors} onEdit={setSheetName} />}
      />
      {OpenSheet && (
        <OpenSheet sale={sale} onOpenSheet={setSheetName} onClose={() => setSheetName(null)} />
      )}
      {editedLine && <LineSheet cartLine={editedLine} onClose={() => setEditedLine(null)} />}
    </Screen>
  )
}
