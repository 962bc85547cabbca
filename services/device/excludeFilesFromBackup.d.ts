/** Keeps the app's files out of the phone's backups, where a removal cannot reach them. */
export declare function excludeFilesFromBackup(): Promise<void>;
