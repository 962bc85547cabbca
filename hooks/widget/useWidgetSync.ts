import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { loadWidgetContent, selectWidgetCircle } from '@/state/widget/widgetContent';

import { useCircles } from '../circles/useCircles';
import { useHiddenItems } from '../participation/useHiddenItems';
import { useLanguage } from '../ui/useLanguage';

/** Updates the widget on a new issue, a revision, a report, a block, and the end of a membership. */
export function useWidgetSync(): void {
  const services = useServices();
  const { photos } = useSession();
  const language = useLanguage();
  const { data: circles, isConfirmed } = useCircles();
  const circle = selectWidgetCircle(circles?.map((entry) => entry.circle) ?? []);
  const hiddenItems = useHiddenItems(circle?.id ?? null);

  useEffect(() => {
    // The stored copy can be older than what a background push has put into the widget.
    if (!circles || !isConfirmed || !hiddenItems) return;
    let isCurrent = true;
    loadWidgetContent({ ...services, photos }, circle, hiddenItems, language)
      .then((content) => (isCurrent ? services.homeWidget.setContent(content) : undefined))
      .catch((error: unknown) => console.warn('Updating the widget failed', error));
    return () => {
      isCurrent = false;
    };
  }, [circles, circle, hiddenItems, isConfirmed, services, photos, language]);
}
