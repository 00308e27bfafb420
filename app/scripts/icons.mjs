// Draws every launcher icon, splash image and web icon from src/assets/mark.svg.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { encodeOpaquePng } from './opaque-png.mjs';

const app = path.resolve(import.meta.dirname, '..');
const mark = readFileSync(path.join(app, 'src/assets/mark.svg'), 'utf8');

const SIDE = 96;
const SLATE = '#526674';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Santun/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The mark's figure on a ground, with a clear margin in the mark's units. */
function compose({ ground = '', margin = 0 }) {
  const side = SIDE + 2 * margin;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">
      <defs>${mark}</defs>${ground}<use href="#figure"/>
    </svg>`;
}

function render(svg, pixels) {
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  }).render();
}

const png = (svg, pixels) => render(svg, pixels).asPng();
const opaquePng = (svg, pixels) => encodeOpaquePng(render(svg, pixels));

function write(file, content) {
  const target = path.join(app, file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, content);
  console.log(file);
}

const tile = '<use href="#tile"/>';
const disc = `<circle cx="${SIDE / 2}" cy="${SIDE / 2}" r="${SIDE / 2}" fill="${SLATE}"/>`;
const square = `<rect width="${SIDE}" height="${SIDE}" fill="${SLATE}"/>`;

const fullBleed = compose({ ground: square });
const legacy = compose({ ground: tile, margin: 6 });
const legacyRound = compose({ ground: disc, margin: 4 });
// Launchers show the middle 72 dp of a 108 dp layer.
const adaptive = compose({ margin: 24 });
// Android 12 crops its 288 dp splash icon to a circle, which the tile clears.
const splash = compose({ ground: tile, margin: 96 });

for (const [density, scale] of Object.entries(DENSITIES)) {
  const mipmap = `${ANDROID}/mipmap-${density}`;
  const drawable = `${ANDROID}/drawable-${density}`;
  write(`${mipmap}/ic_launcher.png`, png(legacy, 48 * scale));
  write(`${mipmap}/ic_launcher_round.png`, png(legacyRound, 48 * scale));
  write(`${mipmap}/ic_launcher_foreground.png`, png(adaptive, 108 * scale));
  write(`${drawable}/splash_mark.png`, png(splash, 288 * scale));
}

write(`${IOS}/AppIcon.appiconset/icon.png`, opaquePng(fullBleed, 1024));
write(`${IOS}/SplashMark.imageset/mark@2x.png`, png(mark, 192));
write(`${IOS}/SplashMark.imageset/mark@3x.png`, png(mark, 288));

write('src/assets/mark.png', png(mark, 288));

write('web/public/favicon.svg', mark);
write('web/public/icon-192.png', png(mark, 192));
write('web/public/icon-512.png', png(mark, 512));
write('web/public/apple-touch-icon.png', opaquePng(fullBleed, 180));
