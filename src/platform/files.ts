/** React Native's FormData streams the file at `uri`; a browser's takes a Blob. */
type FileBody = Blob | { uri: string; name: string; type: string };

export interface PickedFile {
  name: string;
  /** Undefined when the document provider does not report it. */
  sizeBytes?: number;
  body: FileBody;
}

export interface UploadRequest {
  url: string;
  accessToken: string;
  file: PickedFile;
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface UploadResponse {
  status: number;
  json: unknown;
}

export interface TransferListener {
  onFiles(files: PickedFile[]): void;
  onDragChange(isDragging: boolean): void;
}

/** The pickers resolve with an empty list when the user cancels. */
export interface Files {
  pickDocuments(): Promise<PickedFile[]>;
  /** Present where photos are kept apart from other files. */
  pickPhotos?: (maxCount: number) => Promise<PickedFile[]>;
  /** Reports dropped and pasted files. Returns an unsubscribe function. */
  addTransferListener?: (listener: TransferListener) => () => void;
  /** Rejects with a ConnectionError when no response arrives. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}
