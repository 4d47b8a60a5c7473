import { useTranslation } from 'react-i18next'
import { PosPill, toPosOption } from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { i18n } from '@/src/locales/i18n'
import { ALL_BOOKS, BOOKS_BY_POS, HEAD_OFFICE_BOOK } from './useBookFilters'

export function buildHeadOfficeOption(value) {
  return {
    value,
    label: i18n.t('columns:headOffice'),
    subtitle: i18n.t('finance:books.headOfficeHint'),
    icon: 'briefcase-outline',
    tone: 'neutral',
  }
}

/** The header pill of a `useBookSelection` result. `canGroup` adds the side-by-side option. */
export function BookFilter({ selection: { book, selectBook }, canGroup }) {
  const { t } = useTranslation('finance')
  const { posUnits, can } = useSession()
  const hasSeveralBooks = posUnits.length > 1 || can('administer')
  const options = [
    hasSeveralBooks && { value: ALL_BOOKS, label: t('common:allStores'), icon: 'business-outline' },
    hasSeveralBooks &&
      canGroup && {
        value: BOOKS_BY_POS,
        label: t('books.byPos'),
        subtitle: t('books.byPosHint'),
        icon: 'albums-outline',
        tone: 'accent',
      },
    ...posUnits.map(toPosOption),
    can('administer') && buildHeadOfficeOption(HEAD_OFFICE_BOOK),
  ]
  return <PosPill options={options.filter(Boolean)} value={book} onSelect={selectBook} />
}
