import { useAppSelector } from '../hooks/useStore';
import { selectAppMode } from '../redux/selectors';

export function useIsSignedOut(): boolean {
  return useAppSelector(selectAppMode) === 'signedOut';
}

export function useIsSiteSetup(): boolean {
  return useAppSelector(selectAppMode) === 'siteSetup';
}

export function useIsStaff(): boolean {
  return useAppSelector(selectAppMode) === 'staff';
}

export function useIsKiosk(): boolean {
  return useAppSelector(selectAppMode) === 'kiosk';
}
