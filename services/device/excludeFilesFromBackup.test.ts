import { BackupExclusionModule } from '@/modules/backup-exclusion/BackupExclusionModule';

import { excludeFilesFromBackup } from './excludeFilesFromBackup.ios';

jest.mock('expo-file-system', () => ({ Paths: { document: { uri: 'file:///Documents/' } } }));
jest.mock('expo-widgets', () => ({ widgetsDirectory: 'file:///group/' }));
jest.mock('@/modules/backup-exclusion/BackupExclusionModule', () => ({
  BackupExclusionModule: { excludeDirectory: jest.fn() },
}));

it("excludes the stored files and the widget's photo", async () => {
  await excludeFilesFromBackup();
  expect(BackupExclusionModule.excludeDirectory.mock.calls).toEqual([
    ['file:///Documents/'],
    ['file:///group/'],
  ]);
});
