/** In the order of the role picker. `defaultRights` equal those that the server gives on joining. */
export const ROLES = {
  employee: {
    icon: 'time-outline',
    tone: 'warning',
    defaultRights: { canOverridePrice: false, trackLocation: false },
  },
  agent: {
    icon: 'navigate-outline',
    tone: 'accent',
    defaultRights: { canOverridePrice: false, trackLocation: true },
  },
  manager: {
    icon: 'storefront-outline',
    tone: 'info',
    defaultRights: { canOverridePrice: true, trackLocation: false },
  },
  admin: {
    icon: 'key-outline',
    tone: 'primary',
    defaultRights: { canOverridePrice: true, trackLocation: false },
  },
}
