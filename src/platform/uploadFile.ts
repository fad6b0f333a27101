import { ConnectionError } from '../api/httpErrors';
import type { UploadRequest, UploadResponse } from './files';

/** Measured from the last progress event, so a slow upload is never cut off. */
const STALL_TIMEOUT_MS = 60_000;

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export function uploadFile({
  url,
  accessToken,
  file,
  signal,
  onProgress,
}: UploadRequest): Promise<UploadResponse> {
  if (signal.aborted) {
    return Promise.reject(new ConnectionError());
  }
  const form = new FormData();
  form.append('fileName', file.name);
  // The DOM typings lack React Native's `{ uri }` parts.
  form.append('file', file.body as Blob);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);

    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      onProgress(total > 0 ? loaded / total : 0);
    };
    request.onloadend = () => {
      clearTimeout(stallTimer);
      // The response is null after a network error, and for a body that is not JSON.
      if (request.response) {
        resolve({ status: request.status, json: request.response });
      } else {
        reject(new ConnectionError());
      }
    };
    request.open('POST', url);
    request.responseType = 'json';
    request.setRequestHeader('authorization', `Bearer ${accessToken}`);
    request.send(form);
  });
}
