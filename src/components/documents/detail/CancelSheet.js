import { Big } from 'big.js'
import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useCancelDocument } from '@/src/api/documents'
import {
  Card,
  Column,
  FieldError,
  FormSheet,
  Icon,
  Row,
  Text,
  TextField,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { rules } from '@/src/utils/validation'
import { isTradeType } from '../documentTypes'
import { describeShortage, listShortages } from '../shortages'

const schema = Joi.object({ cancellationNote: rules.longText })

const TENDER_DIRECTIONS_BY_TYPE = {
  sale: 'in',
  sale_return: 'out',
  purchase: 'out',
  purchase_return: 'in',
}

export function CancelSheet({ document, onClose }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const { showSuccess } = useFeedback()
  const { id, number, type } = document
  const cancelDocument = useCancelDocument(id)
  const apiForm = useApiForm({
    schema,
    defaultValues: { cancellationNote: '' },
    async onSubmit(values) {
      await cancelDocument.mutateAsync(values)
      showSuccess(t('cancellation.done', { number }))
      onClose()
    },
  })

  return (
    <FormSheet
      {...apiForm}
      title={t('cancellation.title', { number })}
      submitLabel={t('cancellation.action', { type: t(`codes:${type}`).toLowerCase() })}
      submitVariant="danger"
      onClose={onClose}
    >
      <Text color="textMuted">{t('cancellation.message')}</Text>
      <Consequences document={document} />
      <TextField name="cancellationNote" label={t('cancellation.note')} isOptional />
      {listShortages(cancelDocument.error).map((shortage) => (
        <FieldError
          key={shortage.productId + shortage.warehouseName}
          message={t('cancellation.shortage', {
            product: shortage.productName,
            shortage: describeShortage(shortage, formatters),
          })}
        />
      ))}
    </FormSheet>
  )
}

function Consequences({ document }) {
  const { t } = useTranslation('documents', { keyPrefix: 'cancellation' })
  const { formatMoney } = useFormat()
  const { financialMode } = useSession().business
  const { type, lines, total, tenderTotal, contactName, warehouseName } = document
  const balanceChange = Big(total)
    .minus(isTradeType(type) ? tenderTotal : 0)
    .abs()
  const direction = document.direction ?? TENDER_DIRECTIONS_BY_TYPE[type]
  const moneyContext = document.reason === 'transfer' ? 'transfer' : direction
  return (
    <Card gap="md">
      {lines.some((line) => line.productKind !== 'service') && (
        <Consequence
          icon="cube-outline"
          text={t('stock', { context: type, warehouse: warehouseName })}
        />
      )}
      {Big(tenderTotal).gt(0) && (
        <Consequence
          icon="cash-outline"
          text={t('money', { context: moneyContext, amount: formatMoney(tenderTotal) })}
        />
      )}
      {contactName !== null && balanceChange.gt(0) && (
        <Consequence
          icon="person-outline"
          text={t('balance', { name: contactName, amount: formatMoney(balanceChange) })}
        />
      )}
      {financialMode && <Consequence icon="book-outline" text={t('books')} />}
    </Card>
  )
}

function Consequence({ icon, text }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} color="textMuted" />
      <Column isFlexible>
        <Text variant="detail">{text}</Text>
      </Column>
    </Row>
  )
}
