import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, ListCard, ListRow, Section } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { PriceOwnerAvatar } from '../prices/PriceOwnerAvatar'
import { PriceRow } from '../prices/PriceRow'
import { PriceSheet } from '../prices/PriceSheet'
import { usePriceOwners } from '../prices/usePriceOwners'
import { usePrices } from '../prices/usePrices'

const PAGE_SIZE = 10

/** The product's current and scheduled prices in every price list. */
export function ProductPrices({ product }) {
  const { t } = useTranslation('catalog')
  const canEdit = useSession().can('administer')
  const { getOwnerName } = usePriceOwners()
  const prices = usePrices('productId', product.id).filter(({ status }) => status !== 'replaced')
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  const [editedPrice, setEditedPrice] = useState(null)
  if (!canEdit && prices.length === 0) return null

  return (
    <Section title={t('product.prices')}>
      <ListCard>
        {prices.slice(0, visibleCount).map((price) => (
          <PriceRow
            key={price.id}
            price={price}
            leading={<PriceOwnerAvatar scope={price.scope} name={getOwnerName(price)} />}
            title={getOwnerName(price)}
            description={t(`codes:${price.scope}`)}
            onPress={canEdit ? () => setEditedPrice(price) : undefined}
          />
        ))}
        {prices.length > visibleCount && (
          <ListRow
            title={t('product.morePrices')}
            trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {canEdit && (
          <ListRow
            icon="add"
            title={t('prices.add')}
            titleColor="primary"
            subtitle={prices.length === 0 && t('product.addPriceHint')}
            trailing={null}
            onPress={() => setEditedPrice({ productId: product.id })}
          />
        )}
      </ListCard>
      {editedPrice && <PriceSheet override={editedPrice} onClose={() => setEditedPrice(null)} />}
    </Section>
  )
}
