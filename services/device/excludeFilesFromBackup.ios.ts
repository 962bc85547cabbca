import { Paths } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import { BackupExclusionModule } from '@/modules/backup-exclusion/BackupExclusionModule';

/** AsyncStorage excludes its own directory, and iOS never backs up a cache directory. */
export async function excludeFilesFromBackup(): Promise<void> {
  await BackupExclusionModule.excludeDirectory(Paths.document.uri);
  await BackupExclusionModule.excludeDirectory(widgetsDirectory);
}
