import { View } from 'react-native'
import { Column, Row, Skeleton, SkeletonBlock } from '@/src/components/common'
import { MIN_TOUCH_SIZE } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { CELL_PADDING } from './tableLayout'

const ROW_COUNT = 12

export function TableSkeleton() {
  const styles = useStyles()
  return (
    <View style={styles.table}>
      <Skeleton>
        <View>
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <Row key={index} gap="xl" style={styles.row}>
              <Column isFlexible>
                <SkeletonBlock width={index % 2 ? '65%' : '85%'} />
              </Column>
              <SkeletonBlock width={72} />
              <SkeletonBlock width={72} />
            </Row>
          ))}
        </View>
      </Skeleton>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  table: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CELL_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}))
