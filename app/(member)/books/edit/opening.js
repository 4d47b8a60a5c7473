export { OpeningScreen as default } from '@/src/components/finance/mode/OpeningScreen'
