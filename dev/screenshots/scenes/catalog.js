const PRICE_LIST_URL = '/catalog/price-list?scope=customer&scopeId={customerId}'

const openCheddar = ({ app }) => app.getText('Aged cheddar').click()

async function countProducts({ app }) {
  await openCheddar({ app })
  await app.typeText('On the shelf', '38.5')
  await app.pressButton('Next product')
  await app.pressButton(/as expected/)
  await app.typeText('On the shelf', '30')
  await app.pressButton('Done')
}

export const scenes = [
  { name: 'catalog', url: '/catalog' },
  { name: 'catalog-empty', role: 'new', url: '/catalog' },
  { name: 'product', url: '/catalog', act: openCheddar },
  { name: 'product-form', url: '/catalog/edit/product' },
  { name: 'price-lists', url: '/catalog', act: ({ app }) => app.pressTab('Price lists') },
  { name: 'price-list', url: PRICE_LIST_URL },
  { name: 'price-form', url: PRICE_LIST_URL, act: ({ app }) => app.pressButton(/Espresso beans/) },
  { name: 'contacts', url: '/contacts' },
  { name: 'contacts-agent', role: 'agent', url: '/contacts' },
  { name: 'contact', url: '/contacts/{customerId}' },
  { name: 'contact-form', url: '/contacts/edit?id={customerId}' },
  { name: 'stock', role: 'manager', url: '/stock' },
  { name: 'stock-low', url: '/stock?isLow=true' },
  { name: 'stock-movements', role: 'manager', url: '/stock', act: openCheddar },
  { name: 'stock-count-entry', role: 'manager', url: '/stock/count', act: openCheddar },
  { name: 'stock-count', role: 'manager', url: '/stock/count', act: countProducts },
  {
    name: 'stock-count-review',
    role: 'manager',
    url: '/stock/count',
    async act({ app }) {
      await countProducts({ app })
      await app.getText('Review').click()
    },
  },
]
