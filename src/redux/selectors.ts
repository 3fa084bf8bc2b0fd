import type { RootState } from './rootReducer';

type AppMode = 'signedOut' | 'siteSetup' | 'staff' | 'kiosk';

export function selectAppMode({ session }: RootState): AppMode {
  if (session.isKioskActive) {
    return 'kiosk';
  }
  if (!session.user) {
    return 'signedOut';
  }
  return session.site ? 'staff' : 'siteSetup';
}
