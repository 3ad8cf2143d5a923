// Checks the output of `expo export`: no development code, the right fetch, and the Android size limit.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_ANDROID_BYTES = 6_900_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;

function checkPlatform(platform, { bundle, assets }) {
  const { sources } = JSON.parse(readFileSync(path.join('dist', `${bundle}.map`), 'utf8'));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  if (sources.some((source) => source.includes('/expo/src/winter/fetch/'))) {
    throw new Error(
      `The ${platform} bundle contains Expo's fetch: EXPO_PUBLIC_USE_RN_FETCH in .env was not applied`,
    );
  }

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join('dist', filePath)).size,
    0,
  );
  console.log(
    `${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`,
  );
  if (platform === 'android' && byteCount > MAX_ANDROID_BYTES) {
    throw new Error(
      `The android export has ${byteCount} bytes, over MAX_ANDROID_BYTES (${MAX_ANDROID_BYTES})`,
    );
  }
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
for (const [platform, files] of Object.entries(fileMetadata)) checkPlatform(platform, files);
