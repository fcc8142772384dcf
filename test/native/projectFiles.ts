import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { INVITE_LINK_PREFIX } from '@rafters/contracts/leagues';
import { APPLICATION_ID } from '@rafters/contracts/purchases';
import { XMLValidator } from 'fast-xml-parser';
import sharp from 'sharp';
import { FONT_FAMILIES } from '../../mobile/src/theme/fonts';
import { listFiles, readText } from './commands';

const ANDROID_DIRECTORY = 'mobile/android/app/src/main';
const ANDROID_MANIFEST = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;
const GRADLE_SCRIPT = 'mobile/android/app/build.gradle';
const IOS_DIRECTORY = 'mobile/ios/Rafters';
const INFO_PLIST = `${IOS_DIRECTORY}/Info.plist`;
const XCODE_PROJECT = 'mobile/ios/Rafters.xcodeproj/project.pbxproj';

/** Ignores the whitespace between XML tags. */
function assertContains(filePath: string, expectedText: string) {
  assert(
    readText(filePath).replace(/>\s+</g, '><').includes(expectedText),
    `${filePath} lacks ${expectedText}`,
  );
}

function checkXmlSyntax() {
  for (const directory of [ANDROID_DIRECTORY, IOS_DIRECTORY]) {
    for (const filePath of listFiles(directory, /\.(xml|plist|xcprivacy|storyboard)$/))
      assert.equal(XMLValidator.validate(readText(filePath)), true, `${filePath} is not well-formed XML`);
  }
}

function checkIdentifiers() {
  const [scheme] = INVITE_LINK_PREFIX.split(':');
  assertContains(GRADLE_SCRIPT, `applicationId "${APPLICATION_ID}"`);
  assertContains(XCODE_PROJECT, APPLICATION_ID);
  assertContains(ANDROID_MANIFEST, `android:scheme="${scheme}"`);
  assertContains(INFO_PLIST, `<key>CFBundleURLSchemes</key><array><string>${scheme}</string>`);
}

function checkFonts() {
  for (const family of Object.values(FONT_FAMILIES)) {
    const fileName = `${family}.ttf`;
    const androidCopy = readFileSync(`${ANDROID_DIRECTORY}/assets/fonts/${fileName}`);
    assert(
      androidCopy.equals(readFileSync(`mobile/src/assets/fonts/${fileName}`)),
      `Android's ${fileName} is outdated`,
    );
    assertContains(INFO_PLIST, `<string>${fileName}</string>`);
    assertContains(XCODE_PROJECT, `/* ${fileName} in Resources */,`);
  }
}

function checkAndroidResources() {
  const resourcePaths = listFiles(`${ANDROID_DIRECTORY}/res`, /\.\w+$/);
  const xml = listFiles(ANDROID_DIRECTORY, /\.xml$/)
    .map(readText)
    .join('');
  // AppCompat provides the names that start with `abc_`.
  for (const [reference, type, name] of xml.matchAll(/@(\w+)\/(?!abc_)(\w+)/g)) {
    const isFile = resourcePaths.some(filePath => new RegExp(`/${type}[^/]*/${name}\\.`).test(filePath));
    assert(
      isFile || xml.includes(`<${type} name="${name}"`),
      `The Android resource ${reference} does not exist`,
    );
  }
}

function checkXcodeReferences() {
  for (const [, fileName] of readText(XCODE_PROJECT).matchAll(/path = Rafters\/([^;]+);/g))
    assert(
      existsSync(`${IOS_DIRECTORY}/${fileName}`),
      `The Xcode project references the missing file ${fileName}`,
    );
  for (const sourcePath of listFiles(IOS_DIRECTORY, /\.(swift|mm)$/))
    assertContains(XCODE_PROJECT, `/* ${path.basename(sourcePath)} in Sources */,`);
  assertContains(XCODE_PROJECT, '/* PrivacyInfo.xcprivacy in Resources */,');
}

async function checkStoreRequirements() {
  const { width, height, hasAlpha } = await sharp(
    `${IOS_DIRECTORY}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
  ).metadata();
  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
  assertContains(INFO_PLIST, '<key>NSAllowsArbitraryLoads</key><false/>');
  assert.doesNotMatch(
    readText(GRADLE_SCRIPT),
    /release \{[^}]*signingConfigs\.debug/,
    'The release build uses the debug key',
  );
}

export async function checkProjectFiles() {
  checkXmlSyntax();
  checkIdentifiers();
  checkFonts();
  checkAndroidResources();
  checkXcodeReferences();
  await checkStoreRequirements();
  console.log(
    'Project files: XML syntax, identifiers, fonts, references, icon, transport security and signing',
  );
}
