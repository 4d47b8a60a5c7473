import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconCircle, Row, Section, Sheet, Text, Touchable } from '@/src/components/common'
import { radius, spacing } from '@/src/config/theme'
import { createStylesHook } from '@/src/hooks/useTheme'
import { buildEditorRoute } from '../documentRoutes'
import { APPEARANCE_BY_TYPE, RETURN_TYPES_BY_ORIGINAL } from '../documentTypes'
import { OriginalPickerSheet } from './OriginalPickerSheet'

function defineChoice(type, overrides) {
  return { key: type, ...APPEARANCE_BY_TYPE[type], route: buildEditorRoute({ type }), ...overrides }
}

function defineCashChoice(reason, icon) {
  const type = 'cash_adjustment'
  const route = buildEditorRoute({ type, reason })
  return defineChoice(type, { key: `cash_${reason}`, icon, route })
}

const CHOICES_BY_GROUP = {
  selling: [
    defineChoice('sale', { route: '/sale' }),
    defineChoice('sale_return', { originalType: 'sale' }),
  ],
  buying: [defineChoice('purchase'), defineChoice('purchase_return', { originalType: 'purchase' })],
  stock: [
    defineChoice('transfer'),
    defineChoice('manufacturing'),
    defineChoice('adjustment', { key: 'count', icon: 'barcode-outline', route: '/stock/count' }),
    defineChoice('adjustment', {
      route: buildEditorRoute({ type: 'adjustment', reason: 'damage' }),
    }),
  ],
  money: [
    defineChoice('payment'),
    defineCashChoice('expense', 'receipt-outline'),
    defineCashChoice('transfer', 'business-outline'),
    defineCashChoice('owner', 'person-outline'),
    defineCashChoice('opening', 'wallet-outline'),
    defineChoice('balance_adjustment'),
  ],
}

/** Starts a new document. A return first asks for its original. */
export function TypeChooser({ onClose }) {
  const { t } = useTranslation('documents')
  const styles = useStyles()
  const [originalType, setOriginalType] = useState()

  function openRoute(route) {
    onClose()
    router.push(route)
  }

  function selectChoice(choice) {
    if (choice.originalType) setOriginalType(choice.originalType)
    else openRoute(choice.route)
  }

  if (originalType) {
    const type = RETURN_TYPES_BY_ORIGINAL[originalType]
    return (
      <OriginalPickerSheet
        type={originalType}
        onSelect={({ id }) => openRoute(buildEditorRoute({ type, originalId: id }))}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet title={t('chooser.title')} onClose={onClose}>
      {Object.entries(CHOICES_BY_GROUP).map(([group, choices]) => (
        <Section key={group} title={t(`chooser.groups.${group}`)}>
          <Row gap="sm" align="stretch" isWrapping>
            {choices.map((choice) => (
              <Touchable key={choice.key} onPress={() => selectChoice(choice)} style={styles.tile}>
                <IconCircle icon={choice.icon} tone={choice.tone} size={36} />
                <Text variant="captionStrong" style={styles.label}>
                  {t(`chooser.choices.${choice.key}`)}
                </Text>
              </Touchable>
            ))}
          </Row>
        </Section>
      ))}
    </Sheet>
  )
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
}))
