/** Renders every PNG in assets/ from assets/mark.svg. Run with `npx tsx scripts/renderIcons.ts`. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from './findChromium';

interface MarkColors {
  chain: string;
  leftLeaf: string;
  rightLeaf: string;
}

interface IconSpec {
  fileName: string;
  sizeInPixels: number;
  /** The diameter of the mark as a fraction of `sizeInPixels`. */
  markScale: number;
  colors: MarkColors;
  background?: string;
  cornerRadius?: string;
}

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const PRIMARY = '#2B44C7';
const ON_PRIMARY: MarkColors = { chain: '#FFFFFF', leftLeaf: '#F2CE72', rightLeaf: '#E0A93B' };
const ON_LIGHT: MarkColors = { chain: PRIMARY, leftLeaf: '#E0A93B', rightLeaf: '#BF8620' };
const ON_DARK: MarkColors = { ...ON_PRIMARY, chain: '#AEBCFF' };
const WHITE: MarkColors = { chain: '#FFFFFF', leftLeaf: '#FFFFFF', rightLeaf: '#FFFFFF' };

/** Launchers may mask everything outside the central 66 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 56 / 108;
const TILE = { markScale: 0.84, colors: ON_PRIMARY, background: PRIMARY };

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sizeInPixels: 1024, ...TILE },
  { fileName: 'logo.png', sizeInPixels: 192, ...TILE, cornerRadius: '23%' },
  {
    fileName: 'adaptive-foreground.png',
    sizeInPixels: 1024,
    markScale: ADAPTIVE_SCALE,
    colors: ON_PRIMARY,
  },
  {
    fileName: 'adaptive-monochrome.png',
    sizeInPixels: 1024,
    markScale: ADAPTIVE_SCALE,
    colors: WHITE,
  },
  { fileName: 'notification-icon.png', sizeInPixels: 96, markScale: 1.06, colors: WHITE },
  { fileName: 'splash-light.png', sizeInPixels: 1024, markScale: 1, colors: ON_LIGHT },
  { fileName: 'splash-dark.png', sizeInPixels: 1024, markScale: 1, colors: ON_DARK },
];

function buildHtml(markSvg: string, spec: IconSpec): string {
  const { colors, background = 'none', cornerRadius = '0' } = spec;
  return `<!doctype html>
    <style>
      body { margin: 0; }
      div {
        display: flex; align-items: center; justify-content: center;
        height: 100vh; overflow: hidden;
        background: ${background}; border-radius: ${cornerRadius};
        --chain: ${colors.chain}; --left-leaf: ${colors.leftLeaf}; --right-leaf: ${colors.rightLeaf};
      }
      svg { flex: none; width: ${spec.sizeInPixels * spec.markScale}px; }
    </style>
    <div>${markSvg}</div>`;
}

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await page.setViewportSize({ width: spec.sizeInPixels, height: spec.sizeInPixels });
      await page.setContent(buildHtml(markSvg, spec));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, spec.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
