import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { DateTimeDialogProps } from '../../src/device/Device';

export function BrowserDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [value, setValue] = useState(props.value);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} onCancel={props.onCancel}>
      <form action={() => props.onConfirm(value)}>
        <input
          aria-label="System picker"
          type={props.mode}
          required
          min={props.minimumDate}
          max={props.maximumDate}
          value={value}
          onChange={event => setValue(event.target.value)}
        />
        <button type="button" onClick={props.onCancel}>
          Dismiss
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}
