import type { Circle } from '@inkfold/core/documents/circle';
import { View } from 'react-native';

import { TONES } from '@/constants/tones';
import { usePostStatusText } from '@/hooks/drafts/usePostStatusText';
import type { PostStatus } from '@/state/drafts/getPostStatus';

import { Hint } from '../ui/Hint';

/** Where the post stands, in one line. It sits in the footer, so that a change moves no text under the cursor. */
export function StatusLine({ status, circle }: { status: PostStatus; circle: Circle }) {
  const { pill, consequence } = usePostStatusText(status, circle);
  if (status.name === 'draft') return null;
  return (
    <View aria-live="polite">
      <Hint
        icon={pill.icon}
        color={consequence ? 'warning' : TONES[pill.tone].text}
        text={consequence ?? pill.label}
        maxFontSizeMultiplier={1.3}
      />
    </View>
  );
}
