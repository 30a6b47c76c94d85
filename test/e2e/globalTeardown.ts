export default function stopPreview() {
  globalThis.previewServer?.stopServer();
}
