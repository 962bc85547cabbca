/** `allowBackup: false` in app.config.ts already excludes all of the app's data. */
export async function excludeFilesFromBackup(): Promise<void> {}
