import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Suspense, use, useState } from 'react'
import '@/src/locales/i18n'
import { SearchField } from './SearchField'

const PENDING_RESULTS = new Promise(() => {})

function SlowSearch() {
  const [search, setSearch] = useState('')
  if (search) use(PENDING_RESULTS)
  return <SearchField value={search} onChange={setSearch} placeholder="Name" />
}

test('shows the typed text while the results are still rendering', async () => {
  render(<SlowSearch />, { wrapper: Suspense })

  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'tea'))

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('tea')
})
