interface DialogOptions<TButton extends string> {
  title: string;
  message: string;
  buttons: readonly TButton[];
}

/** Shows a stand-in for a system prompt. Resolves with the pressed button, or '' for Escape. */
export function showDialog<TButton extends string>({
  title,
  message,
  buttons,
}: DialogOptions<TButton>): Promise<TButton | ''> {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('aria-label', title);
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  form.append(
    Object.assign(document.createElement('h2'), { textContent: title }),
    Object.assign(document.createElement('p'), { textContent: message }),
    ...buttons.map((label) =>
      Object.assign(document.createElement('button'), { textContent: label, value: label }),
    ),
  );
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue as TButton | '');
    });
  });
}
