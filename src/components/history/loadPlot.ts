export const loadPlot = (): Promise<typeof import('./SkiaPlot')> => import('./SkiaPlot');
