// Stands beside the PBX in place of the webhook, and prints what a proper request brings.
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const [port, secret] = process.argv.slice(2);

createServer((request, response) => {
  const proper =
    request.method === 'POST' &&
    request.headers['content-type'] === 'application/json' &&
    request.headers['x-offhook-secret'] === secret;
  void text(request).then((body) => {
    if (proper) console.log(body);
    response.writeHead(proper ? 204 : 400).end();
  });
}).listen(Number(port), '127.0.0.1', () => console.log('listening'));
