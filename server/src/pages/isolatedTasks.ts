export const pageTasks = {
  readHtml: async () => (await import('../formats/html/readHtml')).readHtml,
  readWebText: async () => (await import('../formats/html/decode')).readWebText,
  readPdf: async () => (await import('../formats/pdf/readPdf')).readPdf,
};
