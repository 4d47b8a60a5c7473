export const browserFiles = {}
