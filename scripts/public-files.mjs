import { copyFileSync } from 'node:fs';
import { writeWebFonts } from './web-fonts.mjs';

// Skia draws History's charts in a browser through CanvasKit, which it fetches from the site's root.
copyFileSync('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm', 'public/canvaskit.wasm');

writeWebFonts();
