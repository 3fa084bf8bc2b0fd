import type { ReactElement } from 'react';

import { ListSkeleton } from '../../components/feedback/Skeleton';
import { TwoPanes } from '../../components/layout/TwoPanes';

export function RosterSkeleton(): ReactElement {
  return <TwoPanes list={<ListSkeleton rowCount={4} />} detail={<ListSkeleton rowCount={8} />} />;
}
