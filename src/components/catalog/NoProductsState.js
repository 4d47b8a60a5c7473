import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'

export const openProductForm = () => router.push('/catalog/edit/product')

export function NoProductsState() {
  const { t } = useTranslation('catalog')
  const canEdit = useSession().can('administer')
  return (
    <EmptyState
      icon="pricetag-outline"
      title={t('products.emptyTitle')}
      message={t(canEdit ? 'products.emptyMessage' : 'products.emptyReadOnlyMessage')}
      secondaryAction={{
        label: t('import'),
        onPress: () => router.push('/import?entity=products'),
      }}
      action={canEdit && { label: t('products.add'), onPress: openProductForm }}
    />
  )
}
