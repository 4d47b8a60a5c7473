import { useTranslation } from 'react-i18next'
import { Banner } from '@/src/components/common'
import { TaxRateSheet } from '@/src/components/settings/TaxRateSheet'
import { useDisclosure } from '@/src/hooks/useDisclosure'

const isUnknownTaxRate = ({ field, code }) => field === 'taxRate' && code === 'no_match'

/** Offers to add a tax rate that the rows name and the business lacks, without leaving the import. */
export function MissingTaxRateNotice({ rows, onResolve }) {
  const { t } = useTranslation('imports')
  const sheet = useDisclosure()
  const name = rows.flatMap((row) => row.errors).find(isUnknownTaxRate)?.value
  if (!name) return null
  const percent = name.match(/(\d+(?:[.,]\d+)?) ?%/)?.[1].replace(',', '.')

  function closeSheet() {
    sheet.close()
    onResolve()
  }

  return (
    <>
      <Banner
        tone="warning"
        message={t('review.missingTaxRate', { name })}
        action={{ label: t('review.addTaxRate'), onPress: sheet.open }}
      />
      {sheet.isOpen && <TaxRateSheet taxRate={{ name, percent }} onClose={closeSheet} />}
    </>
  )
}
