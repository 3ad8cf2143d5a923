// Reads a JSON array of base64 PDFs from standard input, and prints a JSON array of their texts.
// Jest cannot load pdf.js, so tests run this file in a child process.
import { json } from 'node:stream/consumers';
import { extractUnpdfPages } from './unpdfText';

json(process.stdin)
  .then((files) => Promise.all(files.map((base64) => extractUnpdfPages(Buffer.from(base64, 'base64')))))
  .then((documents) => console.log(JSON.stringify(documents.map((pages) => pages.join('\n')))));
