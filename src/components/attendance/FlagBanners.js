import { useTranslation } from 'react-i18next'
import { Banner } from '@/src/components/common'

export function FlagBanners({ flags }) {
  const { t } = useTranslation('attendance')
  return flags.map((flag) => (
    <Banner
      key={flag}
      tone="warning"
      icon="flag"
      title={t(`codes:${flag}`)}
      message={t(`flags.${flag}`)}
    />
  ))
}
