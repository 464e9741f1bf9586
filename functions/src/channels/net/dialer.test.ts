import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { TooLargeError } from '../../core/read-up-to';
import { dialHttp } from './dial-http';
import { createDialer, isPublicTls } from './dialer';

const PUBLIC = '93.184.215.14';
const target = { host: 'files.example', port: 443, encrypted: true };

/** No address in these tests is ever dialled: resolver and connector are both fakes. */
function fakeDialer(...addresses) {
  const open = vi.fn(async (address) => address);
  return { open, dial: createDialer(isPublicTls, { resolve: async () => addresses, open }) };
}

test.each([
  '0.0.0.0',
  '127.0.0.1',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '198.18.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  'fd00::1',
  'fe80::1',
  '::ffff:10.0.0.1',
  '64:ff9b::a00:1',
  '2002:a00:1::1',
])('a host that resolves to %s is refused, even beside a public address', async (address) => {
  const { dial, open } = fakeDialer(PUBLIC, address);
  await expect(dial(target)).rejects.toMatchObject({ kind: 'not-public' });
  expect(open).not.toHaveBeenCalled();
});

test('a public host is reached at the addresses that were checked, and only with TLS', async () => {
  const { dial, open } = fakeDialer(PUBLIC, '2606:2800::1');
  open.mockRejectedValueOnce(new Error('No route'));
  expect(await dial(target)).toBe('2606:2800::1');
  await expect(dial({ ...target, encrypted: false })).rejects.toMatchObject({ kind: 'not-public' });
});

test('a download is checked again after a redirect, and capped in size and time', async () => {
  const server = createServer(({ url }, response) => {
    if (url === '/file') response.end('0123456789');
    else if (url !== '/silent') response.writeHead(302, { location: `http:/${url}/file` }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const open = vi.fn(async () => {
    const socket = connect(server.address().port, '127.0.0.1');
    await once(socket, 'connect');
    return socket;
  });
  const resolve = async (host) => [host === 'inside.example' ? '10.0.0.1' : PUBLIC];
  const dial = createDialer((address) => isPublicTls(address, true), { resolve, open });
  const get = (path, limits) =>
    dialHttp(dial, {
      url: `http://files.example${path}`,
      maxBytes: 10,
      timeoutMs: 20_000,
      ...limits,
    });

  expect(String((await get('/mirror.example')).body)).toBe('0123456789');
  await expect(get('/inside.example')).rejects.toMatchObject({ kind: 'not-public' });
  await expect(get('/file', { maxBytes: 9 })).rejects.toThrow(TooLargeError);
  await expect(get('/silent', { timeoutMs: 50 })).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(new Set(open.mock.calls.map(([address]) => address))).toEqual(new Set([PUBLIC]));
});
