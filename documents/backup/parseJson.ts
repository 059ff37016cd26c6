import type * as z from 'zod/mini';
import { type BackupProblem, InvalidBackupError } from './backupProblems';

/** Reports `problem` if `text` is not JSON or does not satisfy `schema`. */
export function parseJson<Value>(
  text: string,
  schema: z.ZodMiniType<Value>,
  problem: BackupProblem,
): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new InvalidBackupError(problem);
  }
}
