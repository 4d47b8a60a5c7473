const defineTabScene = (name, tab) => ({
  name,
  url: '/pos/{posId}',
  act: ({ app }) => app.pressTab(tab),
})

export const scenes = [
  { name: 'more', url: '/more' },
  { name: 'stores', url: '/pos' },
  { name: 'store-day', url: '/pos/{posId}', act: ({ app }) => app.pressButton('Previous day') },
  defineTabScene('store-stock', 'Stock'),
  defineTabScene('store-history', 'History'),
  defineTabScene('store-team', 'Team'),
  { name: 'store-settings', url: '/settings/stores' },
  { name: 'store-form', url: '/settings/stores/edit?id={posId}' },
  { name: 'tax-rates', url: '/settings/tax-rates' },
]
