/** A refusal by the server, or a request that got no reply (`status` 0). */
export class ApiError extends Error {
  constructor({ status = 0, code, message = code, details = {} }) {
    super(message)
    this.name = 'ApiError'
    this.status = status
    this.code = code
    this.details = details
  }

  /** True when the same request may succeed later, and may already have been applied. */
  get isTransient() {
    return this.status === 0 || this.status === 429 || this.status >= 500
  }
}
