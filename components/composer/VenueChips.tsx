import { venueSchema } from '@inkfold/core/posts/matchResult';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { Row } from '../ui/Stack';

const VENUE_ICONS = { home: 'home-outline', away: 'bus-side' } as const;

interface VenueChipsProps {
  value: string;
  onChange(venue: string): void;
}

/** Pressing the selected venue clears it, for a match on neutral ground. */
export function VenueChips({ value, onChange }: VenueChipsProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isWrapping role="radiogroup" aria-label={t('composer.match.venue')}>
      {venueSchema.options.map((venue) => (
        <Chip
          key={venue}
          icon={VENUE_ICONS[venue]}
          label={t(`composer.match.venues.${venue}`)}
          isSelected={venue === value}
          onPress={() => onChange(venue === value ? '' : venue)}
        />
      ))}
    </Row>
  );
}
