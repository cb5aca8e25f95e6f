/** Skia reads CanvasKit as it is imported, so CanvasKit must arrive first. */
export async function loadPlot(): Promise<typeof import('./SkiaPlot')> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return import('./SkiaPlot');
}
