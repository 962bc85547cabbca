import Share from 'react-native-share';

import type { TextSharing } from '../Services';

export const textSharing: TextSharing = {
  async shareText(subject, message) {
    await Share.open({ subject, message, failOnCancel: false });
  },
};
