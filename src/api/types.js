/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @template {keyof Schemas} Name
 * @typedef {import('@tanstack/react-query').UseQueryResult<Schemas[Name]>} ApiQuery
 */

/**
 * @template {keyof Schemas} Name
 * @typedef {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas[Name][]>} ApiList
 */

export {}
