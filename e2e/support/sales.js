/** Selling steps. `createStockedProduct` names its product "Espresso beans", at 10.00. */

export const addProduct = (app) => app.pressButton(/^Espresso beans, /)

export const openCart = (app) => app.pressButton(/^Cart, /)

export async function chooseCustomer(app, name) {
  await app.pressButton(/Walk-in customer/)
  await app.pressButton(new RegExp(name))
}

export async function postForCash(app) {
  await app.pressButton(/^Charge/)
  await app.pressButton('Post sale')
}
