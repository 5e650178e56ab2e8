import { create } from 'fontkit';
import { readFileSync } from 'node:fs';
import { version } from '../package.json';
import { FONTS } from '../src/utils/theme';

const XCODE_PROJECT = 'ios/Isopleth.xcodeproj/project.pbxproj';

function readText(path) {
  return readFileSync(path, 'utf8');
}

test('both projects have the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(readText(XCODE_PROJECT).match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test('the Android release manifest grants no permission and allows no backup', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  expect(manifest).not.toMatch(/<uses-permission(?![^>]*tools:node="remove")/);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

test('the installed PDF module does not log the report', () => {
  const source = readText(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
  );
  expect(source).not.toMatch(/Log\.\w\(.*\$\{?(options|htmlString)/);
});

test.each(Object.values(FONTS))('%s is linked in both projects by its PostScript name', font => {
  const fontFile = readFileSync(`assets/fonts/${font}.ttf`);
  expect(create(fontFile).postscriptName).toBe(font);
  expect(fontFile.equals(readFileSync(`android/app/src/main/assets/fonts/${font}.ttf`))).toBe(true);
  expect(readText('ios/Isopleth/Info.plist')).toContain(`<string>${font}.ttf</string>`);
  expect(readText(XCODE_PROJECT)).toContain(`${font}.ttf in Resources */,`);
});
