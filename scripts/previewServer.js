// Serves the output of `npm run build:preview` on loopback. Usage: node scripts/previewServer.js <port>
const { createServer } = require('node:http');
const path = require('node:path');
const serveFiles = require('serve-handler');

const PREVIEW_DIRECTORY = path.join(__dirname, '../dev/dist');

function startPreviewServer(port) {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: PREVIEW_DIRECTORY }),
  );
  return server.listen(port, '127.0.0.1');
}

if (require.main === module) startPreviewServer(Number(process.argv[2]));

module.exports = { startPreviewServer };
