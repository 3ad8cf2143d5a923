// Serves the output of `npm run build:preview` on loopback. Usage: node scripts/servePreview.js <port>
const { createServer } = require('node:http');
const path = require('node:path');
const serveFiles = require('serve-handler');

const previewDirectory = path.join(path.dirname(require.resolve('../dev/package.json')), 'dist');

createServer((request, response) => serveFiles(request, response, { public: previewDirectory })).listen(
  Number(process.argv[2]),
  '127.0.0.1',
);
