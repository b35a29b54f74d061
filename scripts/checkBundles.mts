import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 5_000_000;
const NON_RELEASE_SOURCE_PATTERN =
  /^\/(?:dev|test|e2e|bench)\/|\/node_modules\/(?:react-native-web|react-dom|sql\.js|expo-sqlite\/web)\/|^\/src\/.*\.web\./;
const EXPECTED_FONT_WEIGHTS = ['400Regular', '700Bold'];

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const byteCount = statSync(bundlePath).size;
  const fontWeights = new Set(
    sources.flatMap((source) => /noto-sans-jp\/(\d+\w+)\//.exec(source)?.[1] ?? []),
  );

  assert.match(bundlePath, /\.hbc$/, `The ${platform} bundle must be Hermes bytecode`);
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map must list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.deepEqual([...fontWeights].sort(), EXPECTED_FONT_WEIGHTS);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `${bundlePath} must be at most ${MAX_BYTECODE_BYTES} bytes, got ${byteCount}`,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, no development sources`);
}
