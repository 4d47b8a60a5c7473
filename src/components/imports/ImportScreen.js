import { useLocalSearchParams } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useTranslation } from 'react-i18next'
import { Header, StepBar } from '@/src/components/common'
import { goBack } from '@/src/utils/navigation'
import { DoneStep } from './DoneStep'
import { FileStep } from './FileStep'
import { IMPORT_ENTITIES } from './importEntities'
import { MappingStep } from './MappingStep'
import { ReviewStep } from './ReviewStep'
import { NUMBERED_STEPS, useImportFlow } from './useImportFlow'

const COMPONENTS_BY_STEP = {
  file: FileStep,
  mapping: MappingStep,
  review: ReviewStep,
  done: DoneStep,
}

export function ImportScreen() {
  const { t } = useTranslation('imports')
  const params = useLocalSearchParams()
  const flow = useImportFlow(params.entity in IMPORT_ENTITIES ? params.entity : 'products')
  const { step, request } = flow
  const stepIndex = NUMBERED_STEPS.indexOf(step)
  const position = { stepNumber: stepIndex + 1, stepCount: NUMBERED_STEPS.length }
  const previousStep = NUMBERED_STEPS[stepIndex - 1]

  function openPreviousStep() {
    if (!flow.isCommitting) flow.openStep(previousStep)
  }
  usePreventRemove(Boolean(previousStep), openPreviousStep)

  const header = (
    <Header
      title={t(`entities.${request.entity}.title`)}
      subtitle={t('subtitle', { context: step, ...position, fileName: request.file?.name })}
      navigation={step === 'done' ? 'close' : 'back'}
      onNavigate={previousStep ? openPreviousStep : goBack}
    >
      {step !== 'done' && <StepBar {...position} />}
    </Header>
  )
  const Step = COMPONENTS_BY_STEP[step]
  return <Step flow={flow} header={header} />
}
