import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(
  __dirname,
  '../../scripts/checkReleaseConfig.mjs',
);

function checkReleaseConfig(apiUrl, ...extraArguments) {
  const directory = mkdtempSync(path.join(tmpdir(), 'earmark-release-'));
  const configPath = path.join(directory, 'release.config.json');
  writeFileSync(configPath, JSON.stringify({ apiUrl }));
  const { status, stderr } = spawnSync(
    process.execPath,
    [SCRIPT_PATH, configPath, ...extraArguments],
    { encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  return { status, stderr };
}

test('accepts an https origin', () => {
  expect(checkReleaseConfig('https://music.test').status).toBe(0);
});

test.each([
  ['http://music.test', 'must be an https origin'],
  ['https://music.test/', 'without a path or trailing slash'],
  [undefined, 'must be an https origin'],
  ['https://earmark.example', 'the example value'],
])('rejects the apiUrl %s', (apiUrl, expectedMessage) => {
  expect(checkReleaseConfig(apiUrl)).toEqual({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('accepts an iOS link host that matches apiUrl', () => {
  expect(checkReleaseConfig('https://music.test', 'music.test').status).toBe(0);
});

test('rejects a stale iOS link host', () => {
  expect(checkReleaseConfig('https://music.test', 'earmark.example')).toEqual({
    status: 1,
    stderr: expect.stringContaining('pod install'),
  });
});
