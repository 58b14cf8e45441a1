import type { DateTimePickerProps } from '@drying/mobile/src/platform/views';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" };

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, timeZone, minimumDate, maximumDate, title, onConfirm, onCancel } = props;
  const formatDate = (date: Date): string =>
    DateTime.fromJSDate(date, { zone: timeZone }).toFormat(INPUT_FORMATS[mode]);
  const [text, setText] = useState(formatDate(value));

  return (
    <dialog ref={openDialog} aria-label={title} onCancel={onCancel}>
      <h2>{title}</h2>
      <form
        method="dialog"
        onSubmit={() => onConfirm(DateTime.fromISO(text, { zone: timeZone }).toJSDate())}
      >
        <input
          required
          aria-label={title}
          type={mode === 'date' ? 'date' : 'datetime-local'}
          min={minimumDate && formatDate(minimumDate)}
          max={maximumDate && formatDate(maximumDate)}
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <button type="submit">Done</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
