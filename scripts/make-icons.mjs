// Draws every icon from assets/images/mark.svg. Run it after changing the mark.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.mjs';

const [dark, light] = ['#26241f', '#f4f2ee'];
const icons = [
  { path: 'assets/images/icon.png', size: 1024, color: light, ground: dark, zoom: 1.3 },
  { path: 'assets/images/mark-light.png', size: 1024, color: light, zoom: 1 },
  { path: 'assets/images/mark-dark.png', size: 1024, color: dark, zoom: 1 },
  { path: 'assets/images/notification.png', size: 96, color: '#ffffff', zoom: 1.7 },
  { path: 'public/icon-192.png', size: 192, color: light, ground: dark, zoom: 1.2 },
  { path: 'public/icon-512.png', size: 512, color: light, ground: dark, zoom: 1.2 },
];

const mark = readFileSync('assets/images/mark.svg', 'utf8');
const browser = await chromium.launch(launchOptions());
for (const { path, size, color, ground, zoom } of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;overflow:hidden;color:${color};background:${ground ?? 'none'}"><div style="scale:${zoom}">${mark}</div>`,
  );
  await page.screenshot({ path, omitBackground: !ground });
}
await browser.close();
