import {
  fileName,
  type ShareOutcome,
  type Sharing,
} from '../../src/platform/sharing';

/** Undefined when the browser has no share sheet, or declines to show it. */
async function share(data: ShareData): Promise<ShareOutcome | undefined> {
  if (!navigator.canShare?.(data)) {
    return undefined;
  }
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    const closed = error instanceof DOMException && error.name === 'AbortError';
    return closed ? 'cancelled' : undefined;
  }
}

async function copy(text: string): Promise<ShareOutcome> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}

function download(file: File): ShareOutcome {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  // Safari reads the address only after the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return 'downloaded';
}

export const webSharing: Sharing = {
  async copyText(text) {
    await copy(text);
  },

  shareText: async text => (await share({ text })) ?? copy(text),

  async shareImage(view, name) {
    const { domToBlob } = await import('modern-screenshot');
    // On the web, a view's ref is its element.
    const image = await domToBlob(view as unknown as HTMLElement, { scale: 2 });
    const file = new File([image], fileName(name, 'png'), { type: image.type });
    return (await share({ files: [file] })) ?? download(file);
  },

  saveFile: async ({ name, mimeType, text }) =>
    download(new File([text], name, { type: mimeType })),
};
