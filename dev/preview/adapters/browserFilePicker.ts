import type { FilePicker } from '@/services/Services';

import { chooseFiles } from './chooseFiles';

export const browserFilePicker: FilePicker = {
  async pickTextFile(maxByteCount) {
    const [file] = await chooseFiles({ accept: '', multiple: false });
    if (!file) return { status: 'canceled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await file.text() };
  },
};
