import { View } from 'react-native';
import Notice from '../../components/Notice';
import Typography from '../../components/Typography';
import { COUNTED_TABLES, type LibraryCounts } from '../../domain/library';
import { capitalizeText, formatCount } from '../../domain/text';
import type { VerifiedBackup } from '../../services/backup/pickBackup';
import { formatBackupTime } from './formatBackupTime';

const COUNT_CLASSES = 'flex-1 text-right';

interface Props {
  backup: VerifiedBackup;
  currentCounts: LibraryCounts | undefined;
}

/** A backup's date, and its counts beside those that it would replace. */
export default function BackupSummary({ backup, currentCounts }: Props) {
  return (
    <>
      <View>
        <Typography variant="label">Made {formatBackupTime(backup.createdAt)}</Typography>
        <Typography variant="detail">Every record and photo in it has been checked.</Typography>
      </View>
      <View>
        <View aria-hidden className="flex-row gap-2 pb-2">
          <View className="flex-1" />
          <Typography variant="overline" className={COUNT_CLASSES}>
            Now
          </Typography>
          <Typography variant="overline" className={COUNT_CLASSES}>
            Backup
          </Typography>
        </View>
        <View role="list">
          {COUNTED_TABLES.map(tableName => {
            const label = capitalizeText(tableName);
            const currentCount = currentCounts?.[tableName] ?? 'Unknown';
            const backupCount = backup.library[tableName].length;
            return (
              <View
                key={tableName}
                accessible
                role="listitem"
                aria-label={`${label}: ${currentCount} now, ${backupCount} in the backup`}
                className="flex-row items-center gap-2 border-t border-rule py-2.5"
              >
                <Typography variant="label" className="flex-1">
                  {label}
                </Typography>
                <Typography color="muted" className={COUNT_CLASSES}>
                  {currentCount}
                </Typography>
                <Typography variant="heading" className={COUNT_CLASSES}>
                  {backupCount}
                </Typography>
              </View>
            );
          })}
        </View>
      </View>
      {backup.missingPhotoCount > 0 && (
        <Notice
          tone="caution"
          message={`${formatCount(backup.missingPhotoCount, 'photo file')} had gone missing before this backup was made.`}
        />
      )}
    </>
  );
}
