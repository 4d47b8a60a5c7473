export const browserLocation = {}
