import { useCallback } from 'react';
import { createPortal } from 'react-dom';
import type { DatePickerProps } from '@/types/platform';

export function DatePicker({
  visible,
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const open = useCallback((dialog: HTMLDialogElement) => {
    const opener = document.activeElement as HTMLElement;
    dialog.showModal();
    return () => queueMicrotask(() => opener.focus());
  }, []);
  const dateOnly = mode === 'date';

  function confirm(form: FormData) {
    const chosen = String(form.get('when'));
    onConfirm(chosen + value.slice(chosen.length));
  }

  return (
    visible &&
    createPortal(
      <dialog
        ref={open}
        aria-label={title}
        className="host-dialog"
        onClose={onCancel}>
        <form action={confirm}>
          <label>
            {title}
            <input
              required
              name="when"
              className="host-control"
              type={dateOnly ? 'date' : 'datetime-local'}
              min={dateOnly ? '1900-01-01' : '1900-01-01T00:00'}
              max={dateOnly ? '2100-12-31' : '2100-12-31T23:59'}
              defaultValue={dateOnly ? value.slice(0, 10) : value}
            />
          </label>
          <button type="button" className="host-control" onClick={onCancel}>
            Cancel
          </button>
          <button className="host-control primary">OK</button>
        </form>
      </dialog>,
      document.body,
    )
  );
}
