import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const XML_PART = /\.(?:xml|rels)$/;

/** Rewrites a docx's tabs and non-breaking hyphens as text. officeparser omits them, which joins "12" and "34" into "1234". */
export function expandWordTabs(docx: Buffer): Buffer {
  const parts = Object.entries(
    unzipSync(docx, { filter: ({ name }) => XML_PART.test(name) }),
  ).map(([name, bytes]) => {
    const xml = strFromU8(bytes)
      .replace(/<w:tab ?\/>/g, '<w:t xml:space="preserve"> </w:t>')
      .replace(/<w:noBreakHyphen ?\/>/g, '<w:t>-</w:t>');
    return [name, strToU8(xml)];
  });
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
}
