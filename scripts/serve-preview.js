// Serves the exported preview on localhost. Usage: node scripts/serve-preview.js <port>
const http = require("node:http");
const path = require("node:path");
const sirv = require("sirv");

const serveFiles = sirv(path.join(__dirname, "../dev/dist"), {
  dev: true,
  etag: true,
  single: true,
});

http.createServer(serveFiles).listen(Number(process.argv[2]), "127.0.0.1");
