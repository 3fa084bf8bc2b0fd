import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useAppSelector } from '../hooks/useStore';

/** Remounts `children` for each site, so no row, search or selection outlives its site. */
export function SiteScope({ children }: { children: ReactNode }): ReactElement {
  const siteId = useAppSelector(state => state.session.site?.id);
  return <Fragment key={siteId}>{children}</Fragment>;
}
