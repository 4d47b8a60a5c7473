export class FakeApiError extends Error {
  constructor(status, code, details = {}) {
    super(code)
    this.status = status
    this.body = { code, message: code, details }
  }
}
