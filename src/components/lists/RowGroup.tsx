import { Children, Fragment, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';

/** A card of a few fixed rows with dividers. `ItemList` is for data of any length. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={16} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
