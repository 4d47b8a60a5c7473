import { useTranslation } from 'react-i18next'
import { Header, PosPill, toPosOption } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { useShift } from '@/src/context/ShiftContext'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { findById } from '@/src/utils/records'

/** Names the POS of the open shift. Between shifts, a member of several POS units picks one. */
export function ClockHeader(headerProps) {
  const { t } = useTranslation('codes')
  const { member, posUnits, activePosUnits } = useSession()
  const { openShift } = useShift()
  const { posId, selectPos } = useWorkingPos()
  const canSelectPos = !openShift && activePosUnits.length > 1
  const posName = !canSelectPos && findById(posUnits, openShift?.posId ?? posId)?.name

  const posPill = (
    <PosPill options={activePosUnits.map(toPosOption)} value={posId} onSelect={selectPos} />
  )
  return (
    <Header
      subtitle={[t(member.role), posName].filter(Boolean).join(' · ')}
      actions={canSelectPos && posPill}
      {...headerProps}
    />
  )
}
