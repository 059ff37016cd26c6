import { posix } from 'node:path';
import type { MemoryFileSystem } from './memoryFileSystem';

/** A file as it was when it left the app. */
export interface RecordedFile {
  path: string;
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  /** `bytes` decoded as UTF-8, including any byte order mark. */
  text: string;
}

export function recordFile(files: MemoryFileSystem, path: string, mimeType: string): RecordedFile {
  const bytes = files.readBytes(path);
  return { path, name: posix.basename(path), mimeType, bytes, text: Buffer.from(bytes).toString() };
}
