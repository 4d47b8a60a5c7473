import { useTranslation } from 'react-i18next'
import { FormScreen, Header, StepBar } from '@/src/components/common'

const STEP_COUNT = 2

/** The `FormScreen` for one of the two steps of joining, or of resetting a password. */
export function StepScreen({ title, stepNumber, ...props }) {
  const { t } = useTranslation('auth')
  const step = { stepNumber, stepCount: STEP_COUNT }
  const header = (
    <Header title={title} subtitle={t('step', step)}>
      <StepBar {...step} />
    </Header>
  )
  return <FormScreen header={header} {...props} />
}
