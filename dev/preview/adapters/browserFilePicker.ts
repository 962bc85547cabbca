import type { FilePicker } from '@/services/Services';

import { chooseFiles } from './chooseFiles';

export const browserFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const [file] = await chooseFiles({ accept: '', multiple: false });
    if (!file) return { status: 'canceled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
