/** Steps that the flows through Operations and the document editors share. */
import { expect } from './fixtures'

export async function startOperation(app, client, choice) {
  await app.openAs(client, '/operations')
  await app.pressButton('New operation')
  await app.pressButton(choice)
}

/** `fields` maps the labels in the line's sheet to the text to type. */
export async function addLine(app, productName, fields, buttonLabel = 'Add item') {
  await app.pressButton(buttonLabel)
  await app.typeText('Name, SKU or barcode', productName)
  await app.pressButton(new RegExp(productName))
  for (const [label, text] of Object.entries(fields)) await app.typeText(label, text)
  await app.pressButton('Done')
}

export async function postDraft(app, buttonLabel = 'Post') {
  await app.pressButton(buttonLabel)
  await expect(app.getText('Posted')).toBeVisible()
}
