import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState, ListCard, ListRow, Section } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'

/** Home before the first sale. Only an admin can import, add products and invite. */
export function FirstSteps({ setup }) {
  const { t } = useTranslation('dashboards')
  const isAdmin = useSession().can('administer')
  const importAction = { label: t('start.import'), onPress: () => router.push('/import') }
  return (
    <>
      <EmptyState
        title={t(setup.hasDocuments ? 'start.noSales' : 'start.noTransactions')}
        message={t(isAdmin ? 'start.adminMessage' : 'start.message')}
        action={{ label: t('newSale'), onPress: () => router.push('/sale') }}
        secondaryAction={isAdmin ? importAction : undefined}
      />
      {isAdmin && <SetupChecklist setup={setup} />}
    </>
  )
}

function SetupChecklist({ setup }) {
  const { t } = useTranslation('dashboards')
  const [pos] = useSession().posUnits
  const steps = [
    { key: 'store', isDone: true, route: '/settings/stores' },
    { key: 'products', icon: 'pricetag-outline', isDone: setup.hasProducts, route: '/catalog' },
    { key: 'stock', icon: 'cube-outline', isDone: setup.hasStock, route: '/stock/count' },
    { key: 'team', icon: 'person-add-outline', isDone: setup.hasTeam, route: '/settings/invite' },
  ]
  const doneCount = steps.filter((step) => step.isDone).length

  return (
    <Section
      title={t('setup.title')}
      detail={t('setup.progress', { doneCount, stepCount: steps.length })}
    >
      <ListCard>
        {steps.map(({ key, icon, isDone, route }) => (
          <ListRow
            key={key}
            icon={isDone ? 'checkmark' : icon}
            tone={isDone ? 'success' : 'primary'}
            title={t(`setup.${key}.title`)}
            subtitle={t(`setup.${key}.${isDone ? 'done' : 'hint'}`, { name: pos.name })}
            trailing={isDone ? null : undefined}
            onPress={() => router.push(route)}
          />
        ))}
      </ListCard>
    </Section>
  )
}
