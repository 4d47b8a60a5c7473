import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card, Column, EmptyState, Row, Skeleton, SkeletonBlock } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'

const SKELETON_ROW_COUNT = 5

function TileSkeleton() {
  return (
    <Column isFlexible>
      <Card gap="md">
        <SkeletonBlock width={40} height={40} borderRadius={10} />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="40%" />
      </Card>
    </Column>
  )
}

export function GridSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index}>
          <TileSkeleton />
          <TileSkeleton />
        </Row>
      ))}
    </Skeleton>
  )
}

export function EmptyCatalogState() {
  const { t } = useTranslation('sales')
  const canEditCatalog = useSession().can('administer')
  const actions = {
    action: { label: t('sell.addProduct'), onPress: () => router.push('/catalog/edit/product') },
    secondaryAction: {
      label: t('sell.import'),
      onPress: () => router.push('/import?entity=products'),
    },
  }
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('sell.emptyTitle')}
      message={t(canEditCatalog ? 'sell.emptyMessage' : 'sell.emptyMessageReadOnly')}
      {...(canEditCatalog && actions)}
    />
  )
}
