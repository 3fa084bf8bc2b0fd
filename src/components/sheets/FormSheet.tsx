import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';

interface FormSheetProps extends Pick<SheetProps, 'children' | 'onClose' | 'subtitle' | 'title'> {
  submitLabel: string;
  onSubmit: () => void;
  /** Closing then asks before it discards the input. */
  isDirty: boolean;
  isSubmitting?: boolean;
  isDestructive?: boolean;
  /** A failure that belongs to no single field. */
  error?: string;
}

export function FormSheet({
  submitLabel,
  onSubmit,
  isDirty,
  isSubmitting,
  isDestructive,
  error,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      {...sheetProps}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          {error !== undefined && <Banner message={error} />}
          <Button
            label={submitLabel}
            isDestructive={isDestructive}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardSheet onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
