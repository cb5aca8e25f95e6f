require('@shopify/flash-list/jestSetup');
require('@shopify/react-native-skia/jestSetup');

// CanvasKit is slow to load, so charts get their marks only under test/canvasKitEnvironment.js.
jest.doMock('@/components/history/loadPlot', () =>
  global.CanvasKit
    ? jest.requireActual('@/components/history/loadPlot')
    : { loadPlot: () => new Promise(() => {}) },
);
