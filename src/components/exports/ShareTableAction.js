import { useTranslation } from 'react-i18next'
import { HeaderAction } from '@/src/components/common'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { ExportSheet } from './ExportSheet'

/** The header's share button for a table route. Takes `{ route, path, query, title }`. */
export function ShareTableAction(props) {
  const { t } = useTranslation('exports')
  const sheet = useDisclosure()
  return (
    <>
      <HeaderAction icon="share-outline" label={t('share')} onPress={sheet.open} />
      {sheet.isOpen && <ExportSheet {...props} onClose={sheet.close} />}
    </>
  )
}
