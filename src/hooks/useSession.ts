import type { SiteResponse, UserResponse } from '../redux/api/generatedApi';
import { useAppSelector } from './useStore';

/** The site that the staff screens show. */
export function useCurrentSite(): SiteResponse {
  const site = useAppSelector(state => state.session.site);
  if (!site) {
    throw new Error('useCurrentSite was called while session.site is null');
  }
  return site;
}

export function useCurrentUser(): UserResponse {
  const user = useAppSelector(state => state.session.user);
  if (!user) {
    throw new Error('useCurrentUser was called while session.user is null');
  }
  return user;
}

export function useIsAdmin(): boolean {
  return useAppSelector(state => state.session.user?.role === 'admin');
}
