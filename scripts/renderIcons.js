// Renders the app icons and the splash image in assets/ from the mascot.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { android, primaryColor } = require('../app.json').expo;
const { bundleForNode } = require('../benchmarks/support/bundleForNode');
const { getLaunchOptions } = require('../dev/scripts/chromium');

const { buildMascotSvg } = require(bundleForNode(require.resolve('../src/shared/lib/mascotSvg')));

const MASCOT = buildMascotSvg('happy', { accent: primaryColor, border: '#8A858040' });

// Android uses only the alpha channel of a monochrome or notification icon.
const SILHOUETTE = `<svg viewBox="0 0 120 120" fill="none" stroke="#FFF" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
  <path d="M32 21h56a14 14 0 0 1 14 14v53l-18 18H32a14 14 0 0 1-14-14V35a14 14 0 0 1 14-14zM41 12v9M79 12v9M51 80q9 9 18 0"/>
  <path d="M32 21h56a14 14 0 0 1 14 14v6H18v-6a14 14 0 0 1 14-14z" fill="#FFF"/>
  <path d="M43 65v2M77 65v2" stroke-width="10"/>
</svg>`;

// An adaptive icon's content must fit the central 61% of its canvas.
const IMAGES = [
  {
    name: 'icon',
    svg: MASCOT,
    size: 1024,
    scale: 0.82,
    background: android.adaptiveIcon.backgroundColor,
  },
  { name: 'adaptive-icon', svg: MASCOT, size: 1024, scale: 0.56 },
  { name: 'monochrome-icon', svg: SILHOUETTE, size: 1024, scale: 0.48 },
  { name: 'splash-icon', svg: MASCOT, size: 1024, scale: 1 },
  { name: 'notification-icon', svg: SILHOUETTE, size: 96, scale: 1 },
];

async function renderIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, svg, size, scale, background = 'transparent' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="display:grid;width:${size * scale}px">${svg}</div>
      </body>`,
    );
    await page.screenshot({
      path: path.join(__dirname, `../assets/${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
