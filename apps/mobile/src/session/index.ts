export { CurrentUserProvider, useCurrentUser } from './CurrentUserProvider';
export { MoneyGate } from './MoneyGate';
export { SessionProvider, useSession } from './SessionProvider';
export { useMoneyLock, type MoneyLock } from './useMoneyLock';
