// The browser's file chooser. Only `.web` modules use it.

/** Resolves with none if the learner cancels. */
export function askForFiles(
  accept: string,
  attributes: Record<string, string> = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari reports no change for an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const end = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', end);
    input.addEventListener('cancel', end);
    input.click();
  });
}
