import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { loadWidgetContent, selectWidgetCircle } from '@/state/widgetContent';

import { useCircles } from './useCircles';
import { useLanguage } from './useLanguage';

/** Updates the widget on a new issue, a revision, and the end of a membership. */
export function useWidgetSync(): void {
  const { files, homeWidget } = useServices();
  const { photos } = useSession();
  const language = useLanguage();
  const { data: circles, isConfirmed } = useCircles();

  useEffect(() => {
    // The stored copy can be older than what a background push has put into the widget.
    if (!circles || !isConfirmed) return;
    let isCurrent = true;
    const circle = selectWidgetCircle(circles.map((entry) => entry.circle));
    loadWidgetContent({ files, photos }, circle, language)
      .then((content) => (isCurrent ? homeWidget.setContent(content) : undefined))
      .catch((error: unknown) => console.warn('Updating the widget failed', error));
    return () => {
      isCurrent = false;
    };
  }, [circles, isConfirmed, files, homeWidget, photos, language]);
}
