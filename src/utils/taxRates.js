/** Picker options for the active `taxRates`, and for `selectedId` even if it is inactive. */
export function listTaxRateOptions(taxRates, selectedId, { formatPercent }) {
  return taxRates
    .filter(({ id, active }) => active || id === selectedId)
    .map(({ id, name, percent }) => ({ value: id, label: `${name} · ${formatPercent(percent)}` }))
}
