import { useHostedFeedback } from '@/src/context/FeedbackContext'
import { ConfirmationDialog } from './ConfirmationDialog'
import { Toast } from './Toast'

export function FeedbackHost() {
  const { toast, confirmation } = useHostedFeedback()
  return (
    <>
      {toast && <Toast {...toast} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  )
}
