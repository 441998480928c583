/** Shows a plain dialog in place of a system screen, and resolves to the label of the pressed button. */
export function showBrowserDialog(content: (Node | string)[], buttonLabels: string[]): Promise<string> {
  const dialog = document.createElement('dialog');
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });

  form.append(
    ...buttonLabels.map((label) =>
      Object.assign(document.createElement('button'), { value: label, textContent: label }),
    ),
  );
  dialog.append(...content, form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export async function createDownloadLink(uri: string): Promise<HTMLAnchorElement> {
  const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  // A download bypasses the service worker, so the link refers to a blob.
  const blob = await (await fetch(uri)).blob();

  return Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
    textContent: fileName,
  });
}
