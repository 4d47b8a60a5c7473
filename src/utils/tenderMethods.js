export const APPEARANCE_BY_METHOD = {
  cash: { icon: 'cash-outline', tone: 'success' },
  card: { icon: 'card-outline', tone: 'info' },
  bank_transfer: { icon: 'business-outline', tone: 'accent' },
}

/** `settlePayment` requires cash at index 0. */
export const TENDER_METHODS = Object.keys(APPEARANCE_BY_METHOD)

/** For the part of a total that no tender covers. */
export const UNPAID_APPEARANCE = { icon: 'hourglass-outline', tone: 'warning' }
