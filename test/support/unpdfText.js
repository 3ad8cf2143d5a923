import { extractText, getDocumentProxy } from 'unpdf';

// pdf.js extends the Iterator global, which Node 20 lacks.
globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };

/** Resolves to the text of each page as pdf.js reads it: the reference for the app's own reader. */
export async function extractUnpdfPages(bytes) {
  // pdf.js detaches the buffer that it is given, so it gets a copy.
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const { text } = await extractText(document);
  await document.loadingTask.destroy();
  return text;
}
