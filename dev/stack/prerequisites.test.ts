import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { HOST } from './addresses';
import { findFreePorts } from './free-ports';
import { requirePorts, requirePrograms } from './prerequisites';

it('names a missing program', () => {
  vi.stubEnv('PATH', import.meta.dirname);
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(requirePrograms).toThrow('Java is not installed');
});

it.each(['abc', '80', '4600.5', '65535'])('refuses %j as the first port', async (setting) => {
  await expect(requirePorts(setting)).rejects.toThrow('OFFHOOK_PORT must be a number');
});

it('names a busy port', async () => {
  const { world, pbx } = await findFreePorts();
  const server = createServer().listen(pbx, HOST);
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  await expect(requirePorts(String(world))).rejects.toThrow(`Port ${pbx} is in use`);
});
