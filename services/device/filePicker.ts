import { File } from 'expo-file-system';

import type { FilePicker } from '../Services';

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    // No type filter: Android's providers report calendar and CSV files under many MIME types.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return { status: 'canceled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', bytes: await file.bytes() };
  },
};
