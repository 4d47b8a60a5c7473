import Joi from 'joi'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCreateWarehouse, useUpdateWarehouse } from '@/src/api/pos'
import {
  FormSheet,
  getInactiveBadge,
  ListCard,
  ListRow,
  Section,
  SwitchField,
  TextField,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { rules } from '@/src/utils/validation'

const schema = Joi.object({ name: rules.name.required(), active: Joi.boolean() })

export function WarehouseList({ pos }) {
  const { t } = useTranslation('pos')
  const [editedWarehouse, setEditedWarehouse] = useState(null)
  return (
    <Section title={t('warehouses.title')}>
      <ListCard>
        {pos.warehouses.map((warehouse) => (
          <ListRow
            key={warehouse.id}
            icon="cube-outline"
            tone={warehouse.active ? 'info' : 'neutral'}
            title={warehouse.name}
            subtitle={warehouse.id === pos.warehouseIds[0] && t('warehouses.default')}
            badge={getInactiveBadge(warehouse)}
            onPress={() => setEditedWarehouse(warehouse)}
          />
        ))}
        <ListRow
          icon="add"
          title={t('warehouses.add')}
          titleColor="primary"
          trailing={null}
          onPress={() => setEditedWarehouse({ posId: pos.id, name: '', active: true })}
        />
      </ListCard>
      {editedWarehouse && (
        <WarehouseSheet warehouse={editedWarehouse} onClose={() => setEditedWarehouse(null)} />
      )}
    </Section>
  )
}

function WarehouseSheet({ warehouse: { id, posId, name, active }, onClose }) {
  const { t } = useTranslation('pos')
  const { showSuccess } = useFeedback()
  const newId = useGeneratedId()
  const createWarehouse = useCreateWarehouse()
  const updateWarehouse = useUpdateWarehouse(id)
  const apiForm = useApiForm({
    schema,
    defaultValues: { name, active },
    async onSubmit(values) {
      if (id) await updateWarehouse.mutateAsync(values)
      else await createWarehouse.mutateAsync({ id: newId, posId, name: values.name })
      showSuccess(t('warehouses.saved'))
      onClose()
    },
  })

  return (
    <FormSheet {...apiForm} title={t(id ? 'warehouses.edit' : 'warehouses.add')} onClose={onClose}>
      <TextField
        name="name"
        label={t('form.name')}
        placeholder={t('warehouses.namePlaceholder')}
        autoFocus={!id}
      />
      {id && <SwitchField name="active" label={t('form.active')} hint={t('form.activeHint')} />}
    </FormSheet>
  )
}
