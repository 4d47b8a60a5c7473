import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ListCard, ListRow, Section } from '@/src/components/common'

/** A titled list of statements. Each key of `iconsByFact` names a text under `textKey`. */
export function FactList({ textKey, iconsByFact, tone }) {
  const { t } = useTranslation('account', { keyPrefix: textKey })
  return (
    <Section title={t('title')}>
      <ListCard>
        {Object.entries(iconsByFact).map(([fact, icon]) => (
          <ListRow
            key={fact}
            icon={icon}
            tone={tone}
            title={t(`${fact}.title`)}
            subtitle={t(`${fact}.text`)}
            style={styles.row}
          />
        ))}
      </ListCard>
    </Section>
  )
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } })
