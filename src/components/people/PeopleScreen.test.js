import { screen } from '@testing-library/react-native'
import { pressButton, renderApp, typeText } from '@/dev/testing/renderApp'
import { AUTO_CLOSED_RECORD, renderWithStaff } from '@/dev/testing/staff'

describe('the staff list', () => {
  test('puts the members who are clocked in first', async () => {
    await renderWithStaff('/people')

    const names = await screen.findAllByText(/^(Amara Okafor|Jonas Berg)$/)

    expect(names.map((name) => name.props.children)).toEqual(['Jonas Berg', 'Amara Okafor'])
  })

  test('filters by name', async () => {
    await renderWithStaff('/people')

    await typeText('Search by name', 'elena')

    expect(screen.getByText('Elena Rossi')).toBeOnTheScreen()
    expect(screen.queryByText('Jonas Berg')).toBeNull()
  })

  test('shows an error instead of a wrong presence when attendance fails to load', async () => {
    const arrange = ({ api }) => api.disconnectRoute('GET /attendance')

    await renderApp('/people', { arrange })

    expect(await screen.findByText('This didn’t load')).toBeOnTheScreen()
  })
})

describe('a flagged shift', () => {
  const correctionUrl = `/staff/correct?id=${AUTO_CLOSED_RECORD.id}`

  async function submitEndTime(time) {
    await pressButton('End time: 22:00')
    await typeText('Typed time', time)
    await pressButton('Done')
    await typeText('Reason', 'Forgot')
    await pressButton('Save correction')
  }

  test('leaves the review list once it is approved', async () => {
    await renderWithStaff('/staff/review')
    await pressButton(/Auto-closed/)

    await pressButton('Approve')

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen()
  })

  test('is corrected with only the time that changed', async () => {
    const { api } = await renderWithStaff(correctionUrl)

    await submitEndTime('14:30')

    expect(api.listBodies('PATCH /attendance/{id}')).toEqual([
      { clockOut: '2027-03-13T14:30:00.000Z', reason: 'Forgot' },
    ])
  })

  test('keeps its correction form when the server refuses the times', async () => {
    const { api } = await renderWithStaff(correctionUrl)
    api.refuseRoute('PATCH /attendance/{id}', 409, 'attendance_overlap')

    await submitEndTime('23:30')

    expect(screen.getByText('These times overlap another shift.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Forgot')
  })
})
