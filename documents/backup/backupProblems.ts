import { UserFacingError } from '../../domain/errors';

const PROBLEM_MESSAGES = {
  notZip: 'This file is not a ZIP, or it was cut short while being copied.',
  notBackup: 'This ZIP is not a Ferrule backup.',
  unsafeName: 'This backup holds a file with an unsafe name.',
  tooLarge: 'This backup is past the limit of 4 GB, 50,000 files or 200 MB of records.',
  newer: 'This backup is from a newer Ferrule. Update the app to restore it.',
  notExtracted: 'This backup couldn’t be unpacked. It is damaged, or the phone is out of space.',
  damaged: 'This backup is damaged: part of it is missing or altered.',
  invalidRecords: 'This backup holds records that are not valid.',
};

export type BackupProblem = keyof typeof PROBLEM_MESSAGES;

export class InvalidBackupError extends UserFacingError {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, consequence = 'Nothing was changed.') {
    super(`${PROBLEM_MESSAGES[problem]} ${consequence}`);
    this.problem = problem;
  }
}
