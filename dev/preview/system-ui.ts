/** Stand-ins for the alerts and banners that the phone's system draws. */
const NOTIFICATION_DURATION_MS = 6000;

interface AlertButton {
  label: string;
  isDestructive?: boolean;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Resolves to true when the user chooses `action`, and to false for `cancelLabel` or Escape. */
export function showAlert(options: {
  title: string;
  message: string;
  action?: AlertButton;
  cancelLabel: string;
}): Promise<boolean> {
  const { title, message, action, cancelLabel } = options;
  const dialog = createElement('dialog', { role: 'alertdialog', ariaLabel: title });
  const form = createElement('form', { method: 'dialog' });
  if (action) {
    const className = action.isDestructive ? 'destructive' : '';
    form.append(createElement('button', { textContent: action.label, value: 'action', className }));
  }
  form.append(createElement('button', { textContent: cancelLabel }));
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: message }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'action');
    });
  });
}

export function showNotificationBanner(text: string, onTap: () => void): void {
  const banner = createElement('button', { className: 'notification', textContent: text });
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), NOTIFICATION_DURATION_MS);
}
