// Photos in a browser: chosen, pasted or dropped. expo-image-picker's web side loads every file
// before it answers, and fails the whole pick over one that is no image.
import { askForFiles } from '../askForFiles';
import { PDF_TYPE, type PhotoPicker, type PickedFile } from './types';

function photosOf(files: ArrayLike<File>): PickedFile[] {
  return Array.from(files, (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    type: file.type,
  }));
}

const ask = (accept: string, attributes?: Record<string, string>): Promise<PickedFile[]> =>
  askForFiles(accept, attributes).then(photosOf);

const isTyping = ({ target }: Event): boolean =>
  target instanceof HTMLTextAreaElement || target instanceof HTMLInputElement;

export const picker: PhotoPicker = {
  choose: () => ask('image/*', { multiple: '' }),
  chooseFiles: (wanted) =>
    wanted === 'one PDF' ? ask(PDF_TYPE) : ask(`${PDF_TYPE},image/*`, { multiple: '' }),
  take: () => ask('image/*', { capture: 'environment' }),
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
