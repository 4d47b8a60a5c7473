import { useTranslation } from 'react-i18next'
import { Header, PosFilter, Screen } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { BooksOverview } from './BooksOverview'
import { ModeIntroduction } from './ModeIntroduction'

export function FinanceScreen() {
  const { t } = useTranslation()
  const { financialMode } = useSession().business
  return (
    <Screen header={<Header title={t('tabs.finance')} navigation="none" actions={<PosFilter />} />}>
      {financialMode ? <BooksOverview /> : <ModeIntroduction />}
    </Screen>
  )
}
