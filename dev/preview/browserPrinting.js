export const browserPrinting = {}
