import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { buildPriceListRoute } from '@/src/components/catalog/prices/priceLists'
import { buildEditorRoute } from '@/src/components/documents/documentRoutes'
import { APPEARANCE_BY_TYPE } from '@/src/components/documents/documentTypes'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useSession } from '@/src/context/SessionContext'
import { buildCallUrl, buildMailUrl } from './contactLinks'

/** What the member can do with `contact`. An action that doesn't apply is falsy. */
export function useContactActions({ id, type, active, phone, email }) {
  const { t } = useTranslation('contacts')
  const { can } = useSession()
  const { showError } = useFeedback()
  const isCustomer = type === 'customer'
  const openEditor = (documentType) =>
    router.push(buildEditorRoute({ type: documentType, contactId: id }))

  function defineLink(name, icon, url) {
    const openUrl = () => Linking.openURL(url).catch(() => showError({ code: 'link_unsupported' }))
    return url && { icon, label: t(`actions.${name}`), onPress: openUrl }
  }

  return {
    call: defineLink('call', 'call-outline', buildCallUrl(phone)),
    mail: defineLink('mail', 'mail-outline', buildMailUrl(email)),
    prices: isCustomer &&
      can('manage') && {
        icon: 'pricetags-outline',
        label: t('actions.prices'),
        onPress: () => router.push(buildPriceListRoute({ scope: 'customer', scopeId: id })),
      },
    trade: active && {
      label: t('actions.trade', { context: type }),
      onPress: () => (isCustomer ? router.push(`/sale?contactId=${id}`) : openEditor('purchase')),
    },
    payment: { label: t('actions.payment'), onPress: () => openEditor('payment') },
    adjustment: active &&
      can('manage') && {
        ...APPEARANCE_BY_TYPE.balance_adjustment,
        title: t('actions.adjustment'),
        subtitle: t('actions.adjustmentHint'),
        onPress: () => openEditor('balance_adjustment'),
      },
  }
}
