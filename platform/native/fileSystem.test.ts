import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { documentDirectory } from '../../test/nativeFileSystem';
import { fileSystem } from './fileSystem';

const path = `${documentDirectory}/source`;
const targetPath = `${documentDirectory}/target`;

describe('getFileSize', () => {
  test('returns the size in bytes', async () => {
    writeFileSync(path, 'é');
    expect(await fileSystem.getFileSize(path)).toBe(2);
  });

  test('returns null for a missing file', async () => {
    expect(await fileSystem.getFileSize(path)).toBeNull();
  });

  test('returns null for a directory', async () => {
    expect(await fileSystem.getFileSize(documentDirectory)).toBeNull();
  });
});

describe('listDirectory', () => {
  test('returns entry names', async () => {
    writeFileSync(path, '');
    expect(await fileSystem.listDirectory(documentDirectory)).toEqual(['source']);
  });

  test('returns an empty list for a missing directory', async () => {
    expect(await fileSystem.listDirectory(path)).toEqual([]);
  });
});

describe('text', () => {
  const text = 'Crème 🎨 赤\r\n';

  test('is written as UTF-8, byte order mark included', async () => {
    await fileSystem.writeText(path, `\uFEFF${text}`);
    expect(readFileSync(path, 'utf8')).toBe(`\uFEFF${text}`);
  });

  test('is read as UTF-8', async () => {
    writeFileSync(path, text);
    expect(await fileSystem.readText(path)).toBe(text);
  });

  test('is written with a replacement character for an unpaired surrogate', async () => {
    await fileSystem.writeText(path, 'Red \uD83C');
    expect(readFileSync(path, 'utf8')).toBe('Red \uFFFD');
  });
});

test('readBase64 returns bytes that are not valid UTF-8', async () => {
  writeFileSync(path, Uint8Array.of(0xff, 0xd8, 0xff));
  expect(await fileSystem.readBase64(path)).toBe('/9j/');
});

describe.each([
  { method: 'copyFile', keepsSource: true },
  { method: 'moveFile', keepsSource: false },
])('$method', ({ method, keepsSource }) => {
  beforeEach(() => writeFileSync(path, 'new'));

  test('creates the target', async () => {
    await fileSystem[method](path, targetPath);
    expect(readFileSync(targetPath, 'utf8')).toBe('new');
    expect(existsSync(path)).toBe(keepsSource);
  });

  test('never overwrites the target', async () => {
    writeFileSync(targetPath, 'old');
    await expect(fileSystem[method](path, targetPath)).rejects.toThrow('already exists');
    expect(readFileSync(targetPath, 'utf8')).toBe('old');
  });
});

describe('removePath', () => {
  test('removes a directory with its contents', async () => {
    mkdirSync(path);
    writeFileSync(`${path}/photo.jpg`, '');
    await fileSystem.removePath(path);
    expect(existsSync(path)).toBe(false);
  });

  test('resolves for a missing path', async () => {
    await expect(fileSystem.removePath(path)).resolves.toBeUndefined();
  });
});

test('hashFile returns the SHA-256 digest', async () => {
  writeFileSync(path, 'abc');
  expect(await fileSystem.hashFile(path)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('getImageUri returns a file URI', async () => {
  expect(await fileSystem.getImageUri('/photos/a.jpg')).toBe('file:///photos/a.jpg');
});
