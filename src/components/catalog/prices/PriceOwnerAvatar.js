import { Avatar, IconCircle } from '@/src/components/common'

export function PriceOwnerAvatar({ scope, name }) {
  return scope === 'pos' ? <IconCircle icon="storefront-outline" /> : <Avatar name={name} />
}
