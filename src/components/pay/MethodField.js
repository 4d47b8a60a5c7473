import { useTranslation } from 'react-i18next'
import { SegmentedField } from '@/src/components/common'

const PAYOUT_METHODS = ['cash', 'bank_transfer']

export function MethodField() {
  const { t } = useTranslation('people')
  const options = PAYOUT_METHODS.map((value) => ({ value, label: t(`codes:${value}`) }))
  return <SegmentedField name="method" label={t('pay.method')} options={options} />
}
