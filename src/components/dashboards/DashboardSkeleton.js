import { CHART_HEIGHT } from '@/src/components/charts/CartesianChart'
import { Card, Column, Row, Skeleton, SkeletonBlock } from '@/src/components/common'

function KpiSkeleton() {
  return (
    <Column isFlexible>
      <Card gap="md">
        <SkeletonBlock width="50%" height={10} />
        <SkeletonBlock width="75%" height={22} />
        <SkeletonBlock width="40%" height={10} />
      </Card>
    </Column>
  )
}

export function DashboardSkeleton() {
  return (
    <Skeleton>
      <Card gap="md">
        <SkeletonBlock width={96} height={10} />
        <SkeletonBlock width="55%" height={30} />
        <SkeletonBlock width="70%" height={10} />
        <SkeletonBlock height={CHART_HEIGHT} />
        <SkeletonBlock width={96} height={16} />
      </Card>
      <Row>
        <KpiSkeleton />
        <KpiSkeleton />
      </Row>
      <Row>
        <KpiSkeleton />
      </Row>
    </Skeleton>
  )
}
