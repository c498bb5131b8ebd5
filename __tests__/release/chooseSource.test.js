import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { chooseSource } from '../../scripts/lib/chooseSource.js';

let root;
beforeEach(() => (root = mkdtempSync(join(tmpdir(), 'sources-'))));
afterEach(() => rmSync(root, { recursive: true }));

function fill(name, snapshot) {
  mkdirSync(join(root, name), { recursive: true });
  if (snapshot) writeFileSync(join(root, name, 'snapshot.json'), JSON.stringify(snapshot));
  return true;
}

async function choose({ named, download = () => false, isStoreBuild = false } = {}) {
  const folders = Object.fromEntries(
    ['downloaded', 'shared', 'sample'].map((name) => [name, join(root, name)]),
  );
  const { folder } = await chooseSource({
    folders: { ...folders, named: named && join(root, named) },
    download,
    isStoreBuild,
  });
  return basename(folder);
}

test('prefers a named source, then a download, then the shared copy, then the sample', async () => {
  expect(await choose()).toBe('sample');
  fill('shared', { official: false });
  expect(await choose()).toBe('shared');
  fill('downloaded', { official: true });
  expect(await choose()).toBe('downloaded');
  expect(await choose({ named: 'mine' })).toBe('mine');
});

test('offers a download only when there is nothing else, and passes over an interrupted one', async () => {
  fill('downloaded');
  const download = jest.fn(() => false);
  expect(await choose({ download })).toBe('sample');
  fill('shared', { official: false });
  await choose({ download });
  expect(download).toHaveBeenCalledTimes(1);
});

test('a store build takes only an official download', async () => {
  fill('shared', { official: false });
  await expect(choose({ isStoreBuild: true })).rejects.toThrow(
    'needs a complete official download',
  );
  await expect(choose({ isStoreBuild: true, named: 'shared' })).rejects.toThrow(
    'REGISTER_SOURCE is not one',
  );
  const download = () => fill('downloaded', { official: true });
  expect(await choose({ isStoreBuild: true, download })).toBe('downloaded');
});
