import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\/|\/(react-native-web|react-dom)\//;

const EXPECTED_FONTS = [
  'IBMPlexSansArabic_500Medium',
  'IBMPlexSansArabic_700Bold',
  'Ionicons',
  'MaterialCommunityIcons',
  'PlusJakartaSans_500Medium',
  'PlusJakartaSans_700Bold',
  'PlusJakartaSans_800ExtraBold',
];

function readExportFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(`dist/${relativePath}`, 'utf8'));
}

type Metadata = { fileMetadata: Record<'ios' | 'android', { bundle: string }> };
const { fileMetadata } = readExportFile<Metadata>('metadata.json');

for (const { bundle } of [fileMetadata.ios, fileMetadata.android]) {
  const { sources } = readExportFile<{ sources: string[] }>(`${bundle}.map`);
  assert(
    sources.includes('/src/services/device/createDeviceServices.ts'),
    `${bundle} lacks the device services`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}

const assets = readExportFile<Record<string, { name: string; type: string }>>('assetmap.json');
const fonts = Object.values(assets).filter((asset) => asset.type === 'ttf');
assert.deepEqual(fonts.map((font) => font.name).sort(), EXPECTED_FONTS);

console.log('The iOS and Android bundles hold no development code and only the fonts in use.');
