export const fakeMap = {}
