import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDocument } from '@/src/api/documents'
import {
  Banner,
  Button,
  Column,
  DetailSkeleton,
  Figure,
  Header,
  IconCircle,
  QueryContent,
  Screen,
  ScreenContent,
  Text,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { ReceiptActions } from '../ReceiptActions'
import { useReturnToSell } from '../useSaleNavigation'
import { ReceiptCard } from './ReceiptCard'
import { calculateChange } from './receiptRows'

export function ReceiptScreen() {
  const { t } = useTranslation('sales')
  const { formatDateTime } = useFormat()
  const returnToSell = useReturnToSell()
  const query = useDocument(useLocalSearchParams().id)
  const sale = query.data
  const header = (
    <Header
      title={sale?.number ? t('posted.title', { number: sale.number }) : t('sell.receipt')}
      subtitle={sale && `${sale.posName} · ${formatDateTime(sale.recordedAt)}`}
      navigation="close"
      onNavigate={returnToSell}
    />
  )
  return (
    <Screen header={header} footer={<Button label={t('sell.title')} onPress={returnToSell} />}>
      <ScreenContent>
        <QueryContent query={query} skeleton={<DetailSkeleton />}>
          {(document) => (
            <>
              {document.status === 'posted' && <PostedSummary document={document} />}
              {document.status === 'cancelled' && <Banner message={t('posted.cancelled')} />}
              <ReceiptCard document={document} />
              {document.number && <ReceiptActions document={document} />}
            </>
          )}
        </QueryContent>
      </ScreenContent>
    </Screen>
  )
}

function PostedSummary({ document }) {
  const { t } = useTranslation('sales')
  const { formatMoney } = useFormat()
  const { financialMode } = useSession().business
  const change = calculateChange(document.tenders)
  return (
    <Column gap="md" align="center" style={styles.summary}>
      <IconCircle icon="checkmark" tone="success" size={72} />
      <Column gap="xs" style={styles.text}>
        <Figure variant="hero" align="center">
          {change.gt(0)
            ? t('posted.change', { amount: formatMoney(change) })
            : formatMoney(document.total)}
        </Figure>
        <Text variant="detail" color="textMuted" align="center">
          {t(financialMode ? 'posted.messageWithBooks' : 'posted.message')}
        </Text>
      </Column>
    </Column>
  )
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  text: { alignSelf: 'stretch' },
})
