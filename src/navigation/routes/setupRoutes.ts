import { useAppSelector } from '../../hooks/useStore';
import { SiteReadyScreen } from '../../screens/setup/SiteReadyScreen';
import { SiteSetupScreen } from '../../screens/setup/SiteSetupScreen';

function useIsPairingOffered(): boolean {
  return useAppSelector(state => state.session.isPairingOffered);
}

export const setupRoutes = { SiteSetup: SiteSetupScreen };

export const setupStaffRoutes = { SiteReady: { if: useIsPairingOffered, screen: SiteReadyScreen } };
