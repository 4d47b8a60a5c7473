import { ListCard } from './Card'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

/** `actions` are `ListRow` props; falsy entries are skipped. Choosing one closes the sheet. */
export function MenuSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <ListRow
            key={row.title}
            titleColor={row.tone === 'danger' ? 'danger' : undefined}
            onPress={() => {
              onClose()
              onPress()
            }}
            {...row}
          />
        ))}
      </ListCard>
    </Sheet>
  )
}
