import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStoredContacts } from '@/src/api/catalog'
import { useContact } from '@/src/api/contacts'
import { Card, Section } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { findDebtPosId, getPosBalance } from '../balances'
import { PosBalances, ResultingBalance } from '../editing/ContactBalances'
import { ContactField } from '../editing/ContactField'
import { EditorLayout } from '../editing/EditorLayout'
import { DirectionField, HeaderFields } from '../editing/HeaderFields'
import { TenderFields } from '../editing/TenderFields'
import { buildTenderContents, createTender, sumTenders } from '../editing/tenders'
import { changeFields, useDraftForm } from '../editing/useDraftForm'

const FIELDS = ['contactId', 'agentId', 'direction', 'tenders']

/** The direction of a payment that reduces the balance of `contact`. */
function getSettlingDirection(contact) {
  return contact?.type === 'supplier' ? 'out' : 'in'
}

export function PaymentEditor({ draft }) {
  const { t } = useTranslation('documents')
  const { can, member } = useSession()
  const { content } = draft
  const initialContact = findById(useStoredContacts(), content.contactId)
  const editor = useDraftForm(draft, FIELDS, {
    direction: content.direction ?? getSettlingDirection(initialContact),
    tenders: content.tenders.length > 0 ? content.tenders : [createTender()],
  })
  const { form, values } = editor
  const contactQuery = useContact(values.contactId)
  const contact = contactQuery.data
  useDebtDefaults(editor, contactQuery)
  const total = sumTenders(values.tenders)
  const isSettling = values.direction === getSettlingDirection(contact)
  const isManager = can('manage')
  // An inactive contact can still settle a balance.
  const isSelectable = useCallback(
    ({ agentId }) => isManager || agentId === member.id,
    [isManager, member.id],
  )

  function startPayment(selectedContact) {
    changeFields(form, { direction: getSettlingDirection(selectedContact) })
  }

  return (
    <EditorLayout
      editor={editor}
      total={total.toFixed(2)}
      buildContent={(fields) => ({ ...fields, tenders: buildTenderContents(fields.tenders) })}
    >
      <ContactField filter={isSelectable} onSelect={startPayment} />
      <PosBalances contact={contact} />
      <Section title={t('detail.tenders')}>
        <Card gap="md">
          {isManager && <DirectionField />}
          <TenderFields />
          <ResultingBalance contact={contact} change={isSettling ? total.neg() : total} />
        </Card>
      </Section>
      <HeaderFields />
    </EditorLayout>
  )
}

/**
 * Once a newly chosen contact's balances have loaded, selects the POS with the debt. Until the
 * user types an amount, it is the debt in the selected POS.
 */
function useDebtDefaults({ draft, form, values }, { data: contact, isFetching }) {
  const { activePosUnits } = useSession()
  // A saved draft, or a link that names an amount, has chosen its POS already.
  const hasOwnPos = draft.isSaved || draft.content.tenders.length > 0
  const handledContactId = useRef(hasOwnPos ? draft.content.contactId : null)
  const [loadedContact, setLoadedContact] = useState()
  // Later refetches are ignored: a post whose reply was lost must be repeated with the same amount.
  const isLoaded = loadedContact?.id === values.contactId
  const fetchedContact = isFetching ? undefined : contact
  if (!isLoaded && loadedContact !== fetchedContact) setLoadedContact(fetchedContact)

  useEffect(() => {
    if (!loadedContact || loadedContact.id === handledContactId.current) return
    handledContactId.current = loadedContact.id
    form.setValue('posId', findDebtPosId(loadedContact, activePosUnits, form.getValues('posId')))
  }, [activePosUnits, form, loadedContact])

  useEffect(() => {
    const [tender, ...otherTenders] = form.getValues('tenders')
    if (!tender.isAutomatic || otherTenders.length > 0) return
    const debt = getPosBalance(loadedContact, values.posId)
    form.setValue('tenders', [createTender(tender.method, debt.gt(0) ? debt.toFixed(2) : '')])
  }, [form, loadedContact, values.posId])
}
