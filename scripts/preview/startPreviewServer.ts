import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

export interface PreviewServer {
  url: string;
  stopServer: () => void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Metro builds a bundle on its first request, which takes longer than a page load may. */
async function buildBundle(url: string): Promise<void> {
  const html = await (await fetch(url)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${url} names no bundle`);
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}

/** Serves the development entry point on a free port, without React's warning overlays. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const metro = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--port',
      String(port),
      '--no-dev',
      '--minify',
    ],
    {
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const stopServer = (): void => void metro.kill();

  try {
    await new Promise<void>((resolve, reject) => {
      metro.once('exit', (code) => reject(new Error(`Metro exited with code ${String(code)}`)));
      createInterface(metro.stdout).on('line', (line) => {
        if (line.includes('Waiting on')) resolve();
      });
    });
    await buildBundle(url);
  } catch (error) {
    stopServer();
    throw error;
  }
  return { url, stopServer };
}
