import Joi from 'joi'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  useCreatePriceOverride,
  useDeletePriceOverride,
  useUpdatePriceOverride,
} from '@/src/api/priceOverrides'
import { useProduct } from '@/src/api/products'
import { useProductStock } from '@/src/api/stock'
import {
  Button,
  DateField,
  FormSheet,
  IconButton,
  ListCard,
  ListRow,
  MoneyField,
  PickerButton,
  ProductAvatar,
  ProductPickerSheet,
  Row,
  useFieldBinding,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { shiftDate } from '@/src/utils/dates'
import { rules } from '@/src/utils/validation'
import { MarginBanner } from '../MarginBanner'
import { PriceOwnerSheet } from './PriceOwnerSheet'
import { usePriceOwners } from './usePriceOwners'

const schema = Joi.object({
  productId: rules.selection.required(),
  owner: Joi.object().empty(null).required(),
  price: rules.money.required(),
  validFrom: rules.selection.required(),
})

/** Edits an `override` that has an id. Otherwise it adds one, and asks for the missing fields. */
export function PriceSheet({ override, onClose }) {
  const { t } = useTranslation('catalog')
  const { showSuccess } = useFeedback()
  const { formatMoney, getToday } = useFormat()
  const { getOwnerName } = usePriceOwners()
  const { productId = null, scope, scopeId, price = '', validFrom = getToday() } = override
  const [isNew, setIsNew] = useState(!override.id)
  const newId = useGeneratedId()
  const createOverride = useCreatePriceOverride()
  const updateOverride = useUpdatePriceOverride(override.id)
  const apiForm = useApiForm({
    schema,
    defaultValues: { productId, owner: scope ? { scope, scopeId } : null, price, validFrom },
    async onSubmit({ owner, ...values }) {
      if (isNew) await createOverride.mutateAsync({ id: newId, ...owner, ...values })
      else await updateOverride.mutateAsync({ price: values.price, validFrom: values.validFrom })
      showSuccess(t('prices.saved'))
      onClose()
    },
  })
  const values = useWatch({ control: apiForm.form.control })
  const product = useProduct(values.productId).data

  function scheduleChange() {
    setIsNew(true)
    apiForm.form.setValue('validFrom', shiftDate(getToday(), 1))
  }

  return (
    <FormSheet {...apiForm} title={t(isNew ? 'prices.new' : 'prices.edit')} onClose={onClose}>
      {!productId && <ProductField product={product} />}
      {!scope && <OwnerField />}
      {override.id && (
        <ListCard>
          <ListRow
            leading={<ProductAvatar name={override.product.name} />}
            title={override.product.name}
            subtitle={getOwnerName(override)}
            trailing={!isNew && <RemoveButton override={override} onRemoved={onClose} />}
          />
        </ListCard>
      )}
      <Row align="flex-start">
        <MoneyField
          name="price"
          label={t('fields.price')}
          hint={product && t('prices.base', { price: formatMoney(product.basePrice) })}
          isFlexible
        />
        <DateField name="validFrom" label={t('fields.validFrom')} isFlexible />
      </Row>
      {product && <PriceMargin product={product} price={values.price} />}
      {!isNew && override.status === 'current' && (
        <Button
          variant="link"
          icon="time-outline"
          label={t('prices.schedule')}
          onPress={scheduleChange}
        />
      )}
    </FormSheet>
  )
}

function PriceMargin({ product, price }) {
  const cost = useProductStock({ productId: product.id }).data?.averageCost ?? product.cost
  return <MarginBanner price={price} cost={cost} taxRateId={product.taxRateId} />
}

function ProductField({ product }) {
  const { t } = useTranslation('catalog')
  const { error, onChange } = useFieldBinding('productId')
  const picker = useDisclosure()
  return (
    <>
      <PickerButton
        label={t('product.title')}
        text={product?.name}
        error={error}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <ProductPickerSheet onSelect={({ id }) => onChange(id)} onClose={picker.close} />
      )}
    </>
  )
}

function OwnerField() {
  const { t } = useTranslation('catalog')
  const { getOwnerName } = usePriceOwners()
  const { value, error, onChange } = useFieldBinding('owner')
  const picker = useDisclosure()
  return (
    <>
      <PickerButton
        label={t('fields.owner')}
        text={value && getOwnerName(value)}
        error={error}
        onPress={picker.open}
      />
      {picker.isOpen && <PriceOwnerSheet onSelect={onChange} onClose={picker.close} />}
    </>
  )
}

function RemoveButton({ override, onRemoved }) {
  const { t } = useTranslation('catalog')
  const { requestConfirmation, showError, showSuccess } = useFeedback()
  const deletion = useDeletePriceOverride(override.id)

  function reportRemoval() {
    showSuccess(t('prices.removed'))
    onRemoved()
  }

  async function removePrice() {
    const isConfirmed = await requestConfirmation({
      title: t('prices.removeTitle'),
      message: t('prices.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: reportRemoval, onError: showError })
  }

  return (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('prices.remove')}
      isDisabled={deletion.isPending}
      onPress={removePrice}
    />
  )
}
