import { startPreviewServer, type PreviewServer } from '../../scripts/preview/startPreviewServer';

declare global {
  var previewServer: PreviewServer | undefined;
}

/** Starts the preview, unless PREVIEW_URL names one that is running. */
export default async function startPreview() {
  if (process.env.PREVIEW_URL) return;
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
