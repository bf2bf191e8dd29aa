import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { chromium } from 'playwright-core';
import which from 'which';

const CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

async function findFreePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  await once(server, 'close');
  return port;
}

async function startMetro(port) {
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', port],
    {
      cwd: 'dev/mobile',
      env: {
        ...process.env,
        NODE_ENV: 'development',
        JEST_WORKER_ID: undefined,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  let errorOutput = '';
  metro.stderr.on('data', (chunk) => (errorOutput += chunk));
  await new Promise((resolve, reject) => {
    createInterface(metro.stdout).on('line', (line) => line.includes('Waiting on') && resolve());
    metro.on('exit', (exitCode) =>
      reject(new Error(`Metro exited with code ${exitCode}: ${errorOutput}`)),
    );
  });
  return metro;
}

/** Serves the dev entry on a free port, and opens its pages at phone size. */
export async function startPreview() {
  const executablePath = findChromiumPath();
  const port = await findFreePort();
  const metro = await startMetro(port);
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGS });
  return {
    async openPage(launchOptions) {
      const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
      // The first request waits for Metro to build the bundle.
      await page.goto(`http://localhost:${port}/?${new URLSearchParams(launchOptions)}`, {
        timeout: 0,
      });
      return page;
    },
    async stopPreview() {
      await browser.close();
      metro.kill();
      await once(metro, 'exit');
    },
  };
}
