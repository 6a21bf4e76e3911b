/** Draws the app's icon, a developing reel inside the timer's ring, in each form that is needed. */
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium';

function reel(ring: string, spiral: string, scale: number): string {
  const turns = Array.from({ length: 221 }, (_, index) => {
    const angle = index / 12;
    const radius = 40 + index * 0.86;
    return `${(radius * Math.sin(angle)).toFixed(1)},${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `<g transform="scale(${scale})" fill="none" stroke-linecap="round">
    <path d="M0,-350 A350,350 0 1 1 -303,-175" stroke="${ring}" stroke-width="56"/>
    <polyline points="${turns.join(' ')}" stroke="${spiral}" stroke-width="28"/></g>`;
}

const ground = '<rect x="-512" y="-512" width="1024" height="1024" fill="#100E0C"/>';
const pictures = [
  { name: 'icon', size: 1024, svg: ground + reel('#FFB23E', '#F5EDE0', 1) },
  { name: 'adaptive-icon', size: 1024, svg: reel('#FFB23E', '#F5EDE0', 0.7) },
  { name: 'notification-icon', size: 96, svg: reel('#FFFFFF', '#FFFFFF', 1.25) },
  { name: 'splash', size: 512, svg: reel('#500000', '#500000', 0.85) },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const { name, size, svg } of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="-512 -512 1024 1024">${svg}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
