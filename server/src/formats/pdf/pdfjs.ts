const nativePush = Array.prototype.push;

export const { getDocument, OPS, PDFWorker, VerbosityLevel } =
  await import('pdfjs-dist/legacy/build/pdf.mjs');

// The first worker loads the parser, which has its own copy of the polyfills.
const worker = new PDFWorker();
await worker.promise;
worker.destroy();

// On Node 20, the polyfills replace `push` for the whole process with a much slower
// version, which differs only for arrays whose length is read-only.
Object.assign(Array.prototype, { push: nativePush });
