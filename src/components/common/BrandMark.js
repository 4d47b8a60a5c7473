import Svg, { Path, Rect } from 'react-native-svg'
import { useColors } from '@/src/hooks/useTheme'
import mark from '@/assets/mark.json'

const SIZE = 76

export function BrandMark() {
  const colors = useColors()
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={colors.brandTile} />
      {mark.strokes.map(({ path, color, width }) => (
        <Path
          key={path}
          d={path}
          stroke={colors[color]}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      ))}
    </Svg>
  )
}
