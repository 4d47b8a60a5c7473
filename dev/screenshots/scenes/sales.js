const SEARCH_LABEL = 'Name, SKU or barcode'

async function fillCart({ app }) {
  for (const name of ['Espresso beans', 'Espresso beans', 'Almond tart', 'Baguette']) {
    await app.typeText(SEARCH_LABEL, name)
    await app.pressButton(new RegExp(`^${name}`))
  }
  await app.typeText(SEARCH_LABEL, '')
}

/** A scene that fills the cart for a customer, and then presses each of `buttonNames`. */
function defineCartScene(name, ...buttonNames) {
  async function act({ app }) {
    await fillCart({ app })
    for (const buttonName of [/^Cart, /, /Walk-in customer/, /Café Lumen/, ...buttonNames]) {
      await app.pressButton(buttonName)
    }
  }
  return { name, role: 'manager', url: '/sale', act }
}

async function saveDraftOffline({ app, page }) {
  await fillCart({ app })
  await page.context().setOffline(true)
  await app.pressButton(/^Cart, /)
  await app.pressButton('Save draft')
  await app.pressButton(/waiting to sync/)
}

export const scenes = [
  { name: 'sell', role: 'manager', url: '/sale', act: fillCart },
  { name: 'sell-agent', role: 'agent', url: '/sell' },
  { name: 'sell-empty', role: 'new', url: '/sale' },
  { name: 'sale-drafts', url: '/sale', act: ({ app }) => app.pressButton(/drafts?$/i) },
  defineCartScene('cart'),
  defineCartScene('cart-line', /^Quantity of Espresso/),
  defineCartScene('cart-discount', 'Discount'),
  defineCartScene('cart-menu', 'More actions'),
  defineCartScene('payment', /^Charge/, '$80'),
  defineCartScene('payment-split', /^Charge/, 'Split', '2', '0'),
  defineCartScene('sale-posted', /^Charge/, '$80', 'Post sale'),
  { name: 'sync', role: 'agent', url: '/sell', act: saveDraftOffline },
]
