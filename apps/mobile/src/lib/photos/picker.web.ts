// Photos in a browser: chosen, pasted or dropped. expo-image-picker's web side loads every file
// before it answers, and fails the whole pick over one that is no image.
import { PDF_TYPE, type PhotoPicker, type PickedFile } from './types';

function photosOf(files: FileList | null | undefined): PickedFile[] {
  return Array.from(files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    type: file.type,
  }));
}

function askForFiles(accept: string, attributes: Record<string, string>): Promise<PickedFile[]> {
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
      resolve(photosOf(input.files));
      input.remove();
    };
    input.addEventListener('change', end);
    input.addEventListener('cancel', end);
    input.click();
  });
}

const isTyping = ({ target }: Event): boolean =>
  target instanceof HTMLTextAreaElement || target instanceof HTMLInputElement;

export const picker: PhotoPicker = {
  choose: () => askForFiles('image/*', { multiple: '' }),
  chooseFiles: (wanted) =>
    wanted === 'one PDF'
      ? askForFiles(PDF_TYPE, {})
      : askForFiles(`${PDF_TYPE},image/*`, { multiple: '' }),
  take: () => askForFiles('image/*', { capture: 'environment' }),
  hasInterrupted: async () => false,
  takeInterrupted: async () => [],
  release: (uri) => URL.revokeObjectURL(uri),

  onHandedOver(listener) {
    const stop = new AbortController();
    const options = { signal: stop.signal };
    const receive = (event: Event, data: DataTransfer | null): void => {
      if (!data?.files.length) return;
      event.preventDefault();
      listener(photosOf(data.files));
    };
    const paste = (event: ClipboardEvent): void => {
      // Text copied from a word processor comes with a picture of itself.
      const isText = isTyping(event) && event.clipboardData?.types.includes('text/rtf');
      if (!isText) receive(event, event.clipboardData);
    };
    const allowDrop = (event: DragEvent): void => {
      if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
    };
    document.addEventListener('paste', paste, options);
    document.addEventListener('dragover', allowDrop, options);
    document.addEventListener('drop', (event) => receive(event, event.dataTransfer), options);
    return () => stop.abort();
  },
};
