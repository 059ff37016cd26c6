import * as z from 'zod/mini';
import { InvalidBackupError } from './backupProblems';
import { parseJson } from './parseJson';

export const MANIFEST_NAME = 'manifest.json';
export const BACKUP_VERSION = 1;

const FORMAT_NAME = 'ferrule-backup';

const fileDigestSchema = z.object({ name: z.string(), sha256: z.string() });

/** The part of the manifest that every version shares. */
const headerSchema = z.partial(z.object({ format: z.unknown(), version: z.unknown() }));

const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  files: z.array(fileDigestSchema),
});

export type FileDigest = z.output<typeof fileDigestSchema>;

/** `files` lists every other entry of the archive. */
export function formatManifest(files: readonly FileDigest[]): string {
  return JSON.stringify({ format: FORMAT_NAME, version: BACKUP_VERSION, files });
}

export function parseManifest(text: string): FileDigest[] {
  const { format, version } = parseJson(text, headerSchema, 'damaged');
  if (format !== FORMAT_NAME) {
    throw new InvalidBackupError('notBackup');
  }
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new InvalidBackupError('newer');
  }
  return parseJson(text, manifestSchema, 'damaged').files;
}
