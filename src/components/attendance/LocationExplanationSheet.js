import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Column, ListCard, ListRow, Sheet, Text } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'

const ICONS_BY_FACT = {
  duringShift: 'time-outline',
  atClockIn: 'location-outline',
  audience: 'people-outline',
  retention: 'trash-outline',
}

/** Says what is shared before the system asks. `onAnswer` gets whether the member agreed. */
export function LocationExplanationSheet({ onAnswer, onClose }) {
  const { t } = useTranslation('tracking', { keyPrefix: 'explanation' })
  const { trackLocation } = useSession().member
  const [isAccepted, setIsAccepted] = useState(false)
  const facts = [trackLocation ? 'duringShift' : 'atClockIn', 'audience', 'retention']

  function acceptExplanation() {
    setIsAccepted(true)
    onAnswer(true)
  }

  const footer = (
    <Column gap="xs">
      <Button label={t('accept')} isLoading={isAccepted} onPress={acceptExplanation} />
      <Button
        label={t('decline')}
        variant="link"
        isDisabled={isAccepted}
        onPress={() => onAnswer(false)}
      />
    </Column>
  )
  return (
    <Sheet title={t('title')} footer={footer} onClose={onClose}>
      <ListCard>
        {facts.map((fact) => (
          <ListRow
            key={fact}
            icon={ICONS_BY_FACT[fact]}
            tone="info"
            title={t(`${fact}.title`)}
            subtitle={t(`${fact}.text`)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('hint')}
      </Text>
    </Sheet>
  )
}
