import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { DARK_COLORS, SUMMARY_GRADIENTS } from '../../mobile/src/theme/colors';

const IOS_ASSETS_DIRECTORY = 'mobile/ios/Rafters/Images.xcassets';
const ANDROID_RESOURCES_DIRECTORY = 'mobile/android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE = 128;

const logo = await readFile(new URL('logo.svg', import.meta.url), 'utf8');

interface IconLayout {
  /** The logo's share of the image's width. */
  logoScale: number;
  /** The background's corner radius as a share of the width. Without it, the background is transparent. */
  cornerRadius?: number;
}

function drawIcon(pixelSize: number, { logoScale, cornerRadius }: IconLayout): Sharp {
  const offset = (1 - logoScale) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 1 1">
      <radialGradient id="glow" cy="0.25" r="0.9">
        <stop stop-color="${SUMMARY_GRADIENTS.violet[0]}" />
        <stop offset="1" stop-color="${DARK_COLORS.background}" />
      </radialGradient>
      ${cornerRadius === undefined ? '' : `<rect width="1" height="1" rx="${cornerRadius}" fill="url(#glow)" />`}
      <svg x="${offset}" y="${offset}" width="${logoScale}" height="${logoScale}" viewBox="0 0 256 256">${logo}</svg>
    </svg>`;
  return sharp(Buffer.from(svg.trim()));
}

async function writeImage(filePath: string, image: Sharp) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

// The App Store refuses an icon with an alpha channel.
await writeImage(
  `${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  drawIcon(1024, { logoScale: 0.8, cornerRadius: 0 }).removeAlpha(),
);
for (const scale of [2, 3]) {
  await writeImage(
    `${IOS_ASSETS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    drawIcon(LAUNCH_LOGO_SIZE * scale, { logoScale: 1 }),
  );
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const images = {
    [`mipmap-${density}/ic_launcher`]: drawIcon(48 * scale, { logoScale: 0.8, cornerRadius: 0.2 }),
    // A launcher's mask shows at least the central circle of 66 dp.
    [`mipmap-${density}/ic_launcher_foreground`]: drawIcon(108 * scale, { logoScale: 0.48 }),
    [`drawable-${density}/launch_logo`]: drawIcon(LAUNCH_LOGO_SIZE * scale, { logoScale: 1 }),
  };
  for (const [name, image] of Object.entries(images))
    await writeImage(`${ANDROID_RESOURCES_DIRECTORY}/${name}.png`, image);
}
