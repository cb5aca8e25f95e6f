/** Skia reads CanvasKit as it is imported, so CanvasKit must arrive first. */
export async function loadPlot(): Promise<typeof import('./SkiaPlot')> {
  const [{ LoadSkiaWeb }, wasm] = await Promise.all([
    import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'),
    // When CanvasKit's own download fails, it also rejects a promise that nobody can catch.
    fetch('/canvaskit.wasm').then((response) => response.blob()),
  ]);
  const address = URL.createObjectURL(wasm);
  await LoadSkiaWeb({ locateFile: () => address }).finally(() => URL.revokeObjectURL(address));
  return import('./SkiaPlot');
}
