const DEFAULT_POSITION = { latitude: 51.454, longitude: -2.595, accuracy: 10 }

/** A test sets `state`, and calls `emitFix` to deliver a fix to the running task. */
export function createFakeLocation() {
  const state = {
    permission: 'granted',
    // The user's answer to the system's prompt.
    requestedPermission: 'granted',
    isSwitchedOn: true,
    isRunning: false,
  }
  let handleFixes
  const buildFix = (fields) => ({
    recordedAt: new Date().toISOString(),
    ...DEFAULT_POSITION,
    ...fields,
  })

  return {
    state,
    getPermission: async () => state.permission,
    async requestPermission() {
      state.permission = state.requestedPermission
      return state.permission
    },
    async openSettings() {},
    getCurrentFix: async () => (state.isSwitchedOn ? buildFix() : null),
    defineTask(handler) {
      handleFixes = handler
    },
    async startUpdates() {
      state.isRunning = state.isSwitchedOn
      return state.isRunning
    },
    async stopUpdates() {
      state.isRunning = false
    },
    async emitFix(fields) {
      if (state.isRunning) await handleFixes([buildFix(fields)])
    },
  }
}
