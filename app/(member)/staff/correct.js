export { CorrectionScreen as default } from '@/src/components/people/CorrectionScreen'
