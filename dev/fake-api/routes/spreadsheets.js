export const initialState = {}

export const handlers = {}
