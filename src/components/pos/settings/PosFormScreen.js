import { useLocalSearchParams } from 'expo-router'
import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useCreatePos, useUpdatePos } from '@/src/api/pos'
import { Card, FormScreen, Header, SwitchField, TextField } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { i18n } from '@/src/locales/i18n'
import { goBack } from '@/src/utils/navigation'
import { findById } from '@/src/utils/records'
import { rules } from '@/src/utils/validation'
import { WarehouseList } from './WarehouseList'

const NEW_POS = { name: '', code: '', address: '', allowNegativeStock: false, active: true }

const schema = Joi.object({
  name: rules.name.required(),
  code: rules.shortText.pattern(/^[a-z0-9]{1,8}$/i).message(i18n.t('pos:form.codeInvalid')),
  address: rules.name,
  allowNegativeStock: Joi.boolean(),
  active: Joi.boolean(),
})

export function PosFormScreen() {
  const { t } = useTranslation('pos')
  const { showSuccess } = useFeedback()
  const pos = findById(useSession().posUnits, useLocalSearchParams().id)
  const { name, code, address, allowNegativeStock, active } = pos ?? NEW_POS
  const newId = useGeneratedId()
  const createPos = useCreatePos()
  const updatePos = useUpdatePos(pos?.id)
  const apiForm = useApiForm({
    schema,
    defaultValues: { name, code, address: address ?? '', allowNegativeStock, active },
    async onSubmit(values) {
      if (pos) await updatePos.mutateAsync({ ...values, code: values.code ?? code })
      else await createPos.mutateAsync({ ...values, id: newId, active: undefined })
      showSuccess(t('form.saved'))
      goBack()
    },
  })

  return (
    <FormScreen
      {...apiForm}
      header={<Header title={t(pos ? 'menu.edit' : 'add')} subtitle={name} />}
    >
      <Card gap="md">
        <TextField
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoFocus={!pos}
        />
        <TextField
          name="address"
          label={t('form.address')}
          hint={t('form.addressHint')}
          autoComplete="street-address"
          isOptional
        />
        <TextField
          name="code"
          label={t('form.code')}
          hint={t('form.codeHint', { code: code || 'OT' })}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional={!pos}
        />
      </Card>
      <Card gap="md">
        <SwitchField
          name="allowNegativeStock"
          label={t('form.allowNegativeStock')}
          hint={t('form.allowNegativeStockHint')}
        />
        {pos && <SwitchField name="active" label={t('form.active')} hint={t('form.activeHint')} />}
      </Card>
      {pos && <WarehouseList pos={pos} />}
    </FormScreen>
  )
}
