import { useState } from 'react';
import type { ReactElement } from 'react';

import { useTimeout } from '../../hooks/useTimeout';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';
import { DISMISSAL_DELAY_MS } from './useIsPresentable';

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
  const [phase, setPhase] = useState<'editing' | 'confirmingDiscard' | 'closing'>('editing');
  // On iOS, a modal that unmounts together with its child modal stays presented, invisible, and
  // blocks every touch. The discard sheet is therefore dismissed first.
  useTimeout(onClose, phase === 'closing' ? DISMISSAL_DELAY_MS : null);

  return (
    <Sheet
      {...sheetProps}
      onClose={isDirty ? () => setPhase('confirmingDiscard') : onClose}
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
      {phase === 'confirmingDiscard' && (
        <DiscardSheet onConfirm={() => setPhase('closing')} onCancel={() => setPhase('editing')} />
      )}
    </Sheet>
  );
}
