import { useEffect, useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  Banner,
  Button,
  FormScreen,
  Header,
  PosPill,
  Row,
  toPosOption,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { goBack } from '@/src/utils/navigation'
import { findById } from '@/src/utils/records'
import { useDraftDeletion } from '../useDraftDeletion'
import { changeFields } from './useDraftForm'

/**
 * The screen around the fields of a `useDraftForm` result. `buildContent(values)` turns validated
 * values into the draft's content. `total` is the amount that the user sees, if the type has one.
 * A `subtitle` replaces the POS picker.
 */
export function EditorLayout({
  editor,
  title,
  subtitle,
  total,
  requiresFullPayment,
  buildContent = (values) => values,
  children,
}) {
  const { t } = useTranslation('documents')
  const { formatMoney } = useFormat()
  const { draft, form, values, isSaving, isPosting } = editor
  const submitContent = (handler) =>
    editor.submitWith((validValues) =>
      handler(buildContent(validValues), { total, requiresFullPayment }),
    )

  const header = (
    <Header
      title={title ?? t(`editor.titles.${values.type}`)}
      subtitle={subtitle ?? (draft.isSaved && t('codes:draft'))}
      navigation="close"
      actions={!subtitle && <PosField editor={editor} />}
    />
  )
  const footer = (
    <>
      <RefusalBanner onOpenDocument={editor.openDocument} />
      <Row gap="sm" align="stretch">
        <Button
          label={t('editor.saveDraft')}
          variant="secondary"
          isLoading={isSaving}
          isDisabled={isPosting}
          onPress={() => submitContent(editor.saveDraft)}
        />
        <Button
          label={
            Number(total)
              ? t('editor.postTotal', { amount: formatMoney(total) })
              : t('actions.post')
          }
          isFlexible
          isLoading={isPosting}
          isDisabled={isSaving}
          onPress={() => submitContent(editor.postDraft)}
        />
      </Row>
    </>
  )
  return (
    <FormScreen form={form} header={header} footer={footer}>
      {children}
      {draft.isSaved && <DeleteButton editor={editor} />}
    </FormScreen>
  )
}

function PosField({ editor: { form, values } }) {
  const { activePosUnits } = useSession()
  const workingPos = useWorkingPos()

  function selectPos(posId) {
    const [warehouseId] = findById(activePosUnits, posId).warehouseIds
    changeFields(form, 'warehouseId' in values ? { posId, warehouseId } : { posId })
    workingPos.selectPos(posId)
  }
  return (
    <PosPill options={activePosUnits.map(toPosOption)} value={values.posId} onSelect={selectPos} />
  )
}

/** Stays in view above the buttons, since the field at fault may be scrolled away. */
function RefusalBanner({ onOpenDocument }) {
  const { t } = useTranslation('documents', { keyPrefix: 'editor' })
  const { errors } = useFormState()
  // These two fields have no input to show an error beside.
  const error = errors.root ?? errors.posId ?? errors.agentId
  if (!error) return Object.keys(errors).length > 0 && <Banner message={t('checkFields')} />
  switch (error.type) {
    case 'insufficient_stock':
      return <Banner title={t('shortageTitle')} message={t('shortageMessage')} />
    case 'posting_offline':
      return <Banner tone="warning" icon="cloud-offline" message={error.message} />
    case 'document_not_draft':
      return (
        <Banner
          message={error.message}
          action={{ label: t('openPosted'), onPress: onOpenDocument }}
        />
      )
    default:
      return <Banner message={error.message} />
  }
}

function DeleteButton({ editor: { draft, form } }) {
  const { t } = useTranslation('documents')
  const deleteDraft = useDraftDeletion()
  const [isDeleted, setIsDeleted] = useState(false)
  // The screen closes after the reset has rendered, or the discard guard would ask a second time.
  useEffect(() => {
    if (isDeleted) goBack()
  }, [isDeleted])

  async function deleteAndClose() {
    if (!(await deleteDraft(draft.id))) return
    form.reset()
    setIsDeleted(true)
  }
  return (
    <Button
      label={t('deleteDraft.action')}
      icon="trash-outline"
      variant="danger"
      onPress={deleteAndClose}
    />
  )
}
