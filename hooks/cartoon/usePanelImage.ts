import { useEffect, useState } from 'react';

import type { CartoonDraft, Panel } from '@/state/cartoon/CartoonDraft';

import { useAsyncData } from '../data/useAsyncData';

const RENDER_DEBOUNCE_MS = 250;

/** Renders a panel once its settings have stopped changing, and keeps the previous image until then. */
export function usePanelImage(draft: CartoonDraft, panel: Panel) {
  const [debouncedPanel, setDebouncedPanel] = useState(panel);
  useEffect(() => {
    if (panel === debouncedPanel) return;
    const timer = setTimeout(() => setDebouncedPanel(panel), RENDER_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [panel, debouncedPanel]);

  const { data, error, retry } = useAsyncData(['panelImage', debouncedPanel], () =>
    draft.renderPanel(debouncedPanel),
  );
  const [base64, setBase64] = useState(data);
  if (data !== undefined && data !== base64) setBase64(data);
  return { base64, isBusy: data === undefined && !error, error, retry };
}
