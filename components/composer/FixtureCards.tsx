import type { Circle } from '@inkfold/core/documents/circle';
import type { Team } from '@inkfold/core/documents/team';
import type { PastFixture } from '@inkfold/core/fixtures/listPastFixtures';
import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useDraftValue, useHasDraft } from '@/hooks/drafts/useDrafts';
import { usePastFixtures } from '@/hooks/participation/useEvents';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { Draft } from '@/state/drafts/Draft';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const MAX_FIXTURE_COUNT = 30;
const MAX_CARD_WIDTH = 260;
const ICON_SIZE = 18;

interface FixtureCardsProps {
  draftId: string;
  circle: Circle;
  teams: Team[];
  onSelect(): void;
}

function FixtureCard({
  draftId,
  circle,
  teams,
  fixture,
  onSelect,
}: FixtureCardsProps & { fixture: PastFixture }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drafts } = useSession();
  const { formatDayMonth } = useFormatter();
  const { opponent, date, homeOrAway } = fixture;
  // The rules refuse the id of a deleted team.
  const team = teams.find(({ id }) => id === fixture.teamId);
  const teamId = team?.id ?? null;
  const venue = homeOrAway === 'unknown' ? '' : homeOrAway;
  const isForFixture = ({ fields }: Draft) =>
    fields.opponent === opponent && fields.teamId === teamId && fields.venue === venue;
  const isSelected = useDraftValue(draftId, isForFixture);
  const isEntered = useHasDraft(
    (draft) =>
      draft.id !== draftId &&
      draft.circleId === circle.id &&
      draft.intent === 'submit' &&
      draft.fields.kind === 'match' &&
      isForFixture(draft),
  );
  const details = [team?.name, venue && t(`composer.match.venues.${venue}`), formatDayMonth(date)]
    .filter(Boolean)
    .join(' · ');

  function selectFixture() {
    void Haptics.selectionAsync();
    void drafts.editFields(draftId, { opponent, teamId, venue });
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      label={compact([opponent, details, isEntered && t('composer.match.entered')]).join(', ')}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      onPress={selectFixture}
    >
      <Row gap="xs">
        {isEntered && (
          <Icon name="check-circle" size={ICON_SIZE} color={isSelected ? 'onPrimary' : 'success'} />
        )}
        <AppText variant="strong" color={isSelected ? 'onPrimary' : 'primary'} numberOfLines={1}>
          {opponent}
        </AppText>
      </Row>
      <AppText variant="small" color={isSelected ? 'onPrimary' : 'muted'}>
        {details}
      </AppText>
    </Touchable>
  );
}

/** Recent fixtures, which fill in all but the score. Those of the draft's initial team are first. */
export function FixtureCards(props: FixtureCardsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fixtures = usePastFixtures(props.circle);
  const [initialTeamId] = useState(useDraftValue(props.draftId, ({ fields }) => fields.teamId));
  if (fixtures.length === 0) return null;
  const sortedFixtures = sortBy(fixtures, [
    ({ teamId }) => Number(initialTeamId !== null && teamId !== initialTeamId),
  ]);
  return (
    <Section title={t('composer.match.fixtures')}>
      <ScrollView
        horizontal
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.cards}
      >
        {sortedFixtures.slice(0, MAX_FIXTURE_COUNT).map((fixture) => (
          <FixtureCard key={`${fixture.id}/${fixture.date}`} {...props} fixture={fixture} />
        ))}
      </ScrollView>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The cards scroll through the screen's side padding.
  list: { marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: {
    maxWidth: MAX_CARD_WIDTH,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
  selected: { backgroundColor: colors.primary },
}));
