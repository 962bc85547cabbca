/** Opens the browser's file chooser. Resolves to no files if the user closes it. */
export function chooseFiles(
  options: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
