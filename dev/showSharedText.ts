/** Stands in for the share sheet: shows the text in a dialog, from which it can be copied. */
export function showSharedText(text: string): Promise<void> {
  const dialog = Object.assign(document.createElement('dialog'), { id: 'share-preview' });
  const textArea = Object.assign(document.createElement('textarea'), {
    value: text,
    readOnly: true,
    ariaLabel: 'Shared text',
  });
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Close',
    onclick: () => dialog.close(),
  });
  dialog.append(textArea, closeButton);
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
  return Promise.resolve();
}
