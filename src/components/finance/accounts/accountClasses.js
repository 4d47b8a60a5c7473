export const TONES_BY_CLASS = {
  asset: 'info',
  liability: 'warning',
  equity: 'accent',
  income: 'success',
  expense: 'danger',
}

export const ACCOUNT_CLASSES = Object.keys(TONES_BY_CLASS)
