// Path-based access to the browser's origin private file system.

declare global {
  interface FileSystemFileHandle {
    move(parent: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

let rootPromise: Promise<FileSystemDirectoryHandle> | undefined;

export async function getDirectory(path: string, options?: FileSystemGetDirectoryOptions) {
  rootPromise ??= navigator.storage.getDirectory();
  let directory = await rootPromise;
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export async function makeDirectory(path: string) {
  await getDirectory(path, { create: true });
}

export async function readFile(path: string): Promise<File> {
  const { parent, name } = await resolvePath(path);
  return (await parent.getFileHandle(name)).getFile();
}

export async function readBytes(path: string) {
  return new Uint8Array(await (await readFile(path)).arrayBuffer());
}

/** The parent directory must exist. */
export async function writeFile(path: string, content: FileSystemWriteChunkType) {
  const { parent, name } = await resolvePath(path);
  const stream = await (await parent.getFileHandle(name, { create: true })).createWritable();
  await stream.write(content);
  await stream.close();
}

export async function renameFile(sourcePath: string, targetPath: string) {
  const source = await resolvePath(sourcePath);
  const target = await resolvePath(targetPath);
  await (await source.parent.getFileHandle(source.name)).move(target.parent, target.name);
}

export async function removeEntry(path: string) {
  const { parent, name } = await resolvePath(path);
  await parent.removeEntry(name, { recursive: true });
}

/** A rejection handler that turns a missing file or directory into null. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function resolvePath(path: string) {
  const separatorIndex = path.lastIndexOf('/');
  const parent = await getDirectory(path.slice(0, separatorIndex));
  return { parent, name: path.slice(separatorIndex + 1) };
}
