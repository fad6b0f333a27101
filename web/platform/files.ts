import type {
  Files,
  PickedFile,
  TransferListener,
} from '../../src/platform/files';
import { uploadFile } from '../../src/platform/uploadFile';

function toPickedFiles(files?: FileList | null): PickedFile[] {
  return Array.from(files ?? [], file => ({
    name: file.name,
    sizeBytes: file.size,
    body: file,
  }));
}

function pickDocuments(): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: true, hidden: true });
  // Safari dispatches no change event for a detached input.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(toPickedFiles(input.files));
      input.remove();
    };
    input.click();
  });
}

function addTransferListener({
  onFiles,
  onDragChange,
}: TransferListener): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  // dragenter and dragleave also fire for each nested element.
  let dragDepth = 0;

  function addDragListener(
    type: 'dragenter' | 'dragleave' | 'dragover' | 'drop',
    handleEvent?: (event: DragEvent) => void,
  ): void {
    document.addEventListener(
      type,
      event => {
        if (event.dataTransfer?.types.includes('Files')) {
          event.preventDefault();
          handleEvent?.(event);
          onDragChange(dragDepth > 0);
        }
      },
      options,
    );
  }

  function handlePaste(event: ClipboardEvent): void {
    const files = toPickedFiles(event.clipboardData?.files);
    // Office apps add a rendered image to copied rich text; the text is what was meant.
    const isRichText = ['text/plain', 'text/html'].every(type =>
      event.clipboardData?.types.includes(type),
    );
    if (files.length > 0 && !isRichText) {
      event.preventDefault();
      onFiles(files);
    }
  }

  addDragListener('dragover');
  addDragListener('dragenter', () => (dragDepth += 1));
  addDragListener('dragleave', () => (dragDepth = Math.max(dragDepth - 1, 0)));
  addDragListener('drop', ({ dataTransfer }) => {
    dragDepth = 0;
    onFiles(toPickedFiles(dataTransfer?.files));
  });
  document.addEventListener('paste', handlePaste, options);
  return () => controller.abort();
}

export const webFiles: Files = {
  pickDocuments,
  addTransferListener,
  uploadFile,
};
