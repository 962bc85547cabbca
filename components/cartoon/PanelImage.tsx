import type { ComponentProps } from 'react';

import { usePanelImage } from '@/hooks/cartoon/usePanelImage';
import type { CartoonDraft, Panel } from '@/state/cartoon/CartoonDraft';

import { DrawingFrame } from './DrawingFrame';

interface PanelImageProps extends Pick<ComponentProps<typeof DrawingFrame>, 'label' | 'style'> {
  draft: CartoonDraft;
  panel: Panel;
}

export function PanelImage({ draft, panel, ...frameProps }: PanelImageProps) {
  const { base64, isBusy } = usePanelImage(draft, panel);
  return <DrawingFrame base64={base64} isBusy={isBusy} {...frameProps} />;
}
