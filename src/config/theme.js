// CommonJS, because app.config.js reads the brand colours in Node.

const sharedColors = {
  onHeader: '#FFFFFF',
  onHeaderMuted: '#E3F4F1',
  headerControl: 'rgba(0, 0, 0, 0.18)',
  brand: '#0F766E',
  brandAccent: '#F59E0B',
  brandTile: '#FFFFFF',
  transparent: 'transparent',
}

const lightColors = {
  ...sharedColors,
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primarySoft: '#DDF3F0',
  primaryMuted: '#A9D3CE',
  header: '#0F766E',
  background: '#F2F7F6',
  card: '#FFFFFF',
  field: '#F6F8F8',
  border: '#E2E8E7',
  borderStrong: '#CBD5D3',
  text: '#111827',
  textMuted: '#5B6672',
  inverse: '#111827',
  onInverse: '#FFFFFF',
  success: '#047857',
  successSoft: '#DCF5E9',
  danger: '#B91C1C',
  dangerSoft: '#FDE8E8',
  warning: '#92400E',
  warningSoft: '#FEF0D2',
  info: '#1D4ED8',
  infoSoft: '#E3ECFD',
  accent: '#6D28D9',
  accentSoft: '#EEE8FD',
  neutral: '#4B5563',
  neutralSoft: '#E9EEED',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(17, 24, 39, 0.22)',
  series: ['#0F766E', '#3B82F6', '#F59E0B', '#8B5CF6', '#EC4899', '#94A3B8'],
}

const darkColors = {
  ...sharedColors,
  headerControl: 'rgba(255, 255, 255, 0.14)',
  primary: '#2DD4BF',
  onPrimary: '#042F2E',
  primarySoft: '#123B38',
  primaryMuted: '#1F6B63',
  header: '#10302D',
  background: '#0B1413',
  card: '#15201F',
  field: '#1B2827',
  border: '#263533',
  borderStrong: '#3A4C49',
  text: '#EDF3F2',
  textMuted: '#9AABA8',
  inverse: '#EDF3F2',
  onInverse: '#0B1413',
  success: '#4ADE9B',
  successSoft: '#123526',
  danger: '#FCA5A5',
  dangerSoft: '#431A1A',
  warning: '#FCD34D',
  warningSoft: '#3D2F0E',
  info: '#93B4FD',
  infoSoft: '#172748',
  accent: '#C4B0FD',
  accentSoft: '#2A1F4A',
  neutral: '#B6C4C1',
  neutralSoft: '#22302E',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  series: ['#2DD4BF', '#60A5FA', '#FBBF24', '#A78BFA', '#F472B6', '#94A3B8'],
}

const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
}

const tabular = { fontVariant: ['tabular-nums'] }

const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 42, lineHeight: 50, ...tabular },
  hero: { fontFamily: fonts.extrabold, fontSize: 32, lineHeight: 38, ...tabular },
  kpi: { fontFamily: fonts.extrabold, fontSize: 20, lineHeight: 26, ...tabular },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  amount: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20, ...tabular },
  figure: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, ...tabular },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12.5, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
}

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
const radius = { control: 12, sheet: 20, pill: 999 }
const MIN_TOUCH_SIZE = 44

module.exports = { lightColors, darkColors, fonts, typography, spacing, radius, MIN_TOUCH_SIZE }
