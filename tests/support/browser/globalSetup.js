const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { startApiProcess } = require('../startApiProcess');

/** Serves a development build of the preview, so that React's warnings reach the console. */
async function startPreview() {
  process.env.NODE_ENV = 'development';
  process.env.PORT = new URL(process.env.TEST_API_URL).port;
  const vite = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'earmark-preview-'));
  const config = {
    configFile: require.resolve('../../../dev/preview/vite.config.mjs'),
    mode: 'development',
    logLevel: 'error',
    build: { outDir, emptyOutDir: true, minify: false },
    preview: { port: 0 },
  };
  await vite.build(config);
  const server = await vite.preview(config);
  [process.env.TEST_PREVIEW_URL] = server.resolvedUrls.local;

  return async function stopPreview() {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}

module.exports = async () => {
  const stopApiProcess = await startApiProcess();
  const stopPreview = await startPreview();
  return async () => {
    await stopPreview();
    await stopApiProcess();
  };
};
