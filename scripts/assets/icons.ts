import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { buildLogoSvg, LOGO } from '../../src/utils/logo';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Isopleth/Images.xcassets';

/** Android 7 has no adaptive icons, and uses these bitmaps. */
const ANDROID_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

export async function writeIcons(): Promise<void> {
  // The App Store requires a square icon with no alpha channel.
  await sharp(Buffer.from(buildLogoSvg(1024, 0)))
    .removeAlpha()
    .toFile(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
  await writeRoundedIcon(288, `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo.png`);

  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    await writeRoundedIcon(size, `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`);
  }
  writeFileSync(`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`, buildVectorDrawable());
}

async function writeRoundedIcon(size: number, path: string) {
  mkdirSync(dirname(path), { recursive: true });
  await sharp(Buffer.from(buildLogoSvg(size))).toFile(path);
}

function buildVectorDrawable(): string {
  const curves = LOGO.curves.map(
    ({ path, opacity }) => `
    <path
        android:pathData="${path}"
        android:strokeAlpha="${opacity}"
        android:strokeColor="${LOGO.foreground}"
        android:strokeLineCap="round"
        android:strokeWidth="${LOGO.strokeWidth}" />`,
  );
  return `<!-- Written by \`npm run assets\` from src/utils/logo.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">${curves.join('')}
    <path
        android:fillColor="${LOGO.foreground}"
        android:pathData="${LOGO.markerPath}" />
</vector>
`;
}
