import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);
const viteOptions = '--config dev/vite.config.mts --logLevel warn';

function findChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new Error(
      `CHROMIUM_PATH is unset, and PATH has none of: ${CHROMIUM_COMMANDS.join(', ')}`,
    );
  }
  return chromiumPath;
}

const executablePath = findChromiumPath();

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'benchmarks',
      testDir: 'test/benchmarks',
      timeout: 600_000,
      // Without its JIT compiler, V8 is an interpreter, as Hermes is.
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
    ...(['light', 'dark'] as const).map(colorScheme => ({
      name: `screenshots-${colorScheme}`,
      testDir: 'test/screenshots',
      use: { colorScheme, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${previewPort} --strictPort`,
    port: previewPort,
    timeout: 300_000,
  },
});
