import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const MAX_BUNDLE_BYTES = 6_000_000;
const MAX_ASSET_BYTES = 2_000_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tarish-export-'));

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath));
}

function readMetadata(platform) {
  return JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform];
}

before(() => {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
    cwd: path.join(import.meta.dirname, '../../mobile'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    it('is Hermes bytecode', () => {
      const bundle = readOutputFile(readMetadata(platform).bundle);

      assert.equal(bundle.subarray(0, 8).toString('hex'), HERMES_MAGIC_NUMBER);
    });

    it('holds no module from dev/', () => {
      const { sources } = JSON.parse(readOutputFile(`${readMetadata(platform).bundle}.map`));

      assert.ok(sources.includes('/mobile/App.tsx'));
      assert.deepEqual(
        sources.filter((source) => source.startsWith('/dev/')),
        [],
      );
    });

    it('is within its size budget', (context) => {
      const byteCount = readOutputFile(readMetadata(platform).bundle).length;

      context.diagnostic(`${byteCount} bytes`);
      assert.ok(byteCount <= MAX_BUNDLE_BYTES);
    });

    it('has assets within their size budget', (context) => {
      const assetPaths = new Set(readMetadata(platform).assets.map((asset) => asset.path));
      const sizes = [...assetPaths].map(
        (assetPath) => statSync(path.join(outputDirectory, assetPath)).size,
      );
      const byteCount = sizes.reduce((sum, size) => sum + size);

      context.diagnostic(`${byteCount} bytes`);
      assert.ok(byteCount < MAX_ASSET_BYTES);
    });
  });
}
