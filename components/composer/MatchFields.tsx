import { KIND_FIELDS } from '@inkfold/core/posts/kindFields';
import type { MatchFieldName } from '@inkfold/core/posts/matchResult';
import { useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useTeams } from '@/hooks/circles/useTeams';
import { useDraftField } from '@/hooks/drafts/useDrafts';

import { Hint } from '../ui/Hint';
import { RowGroup } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import type { FieldProps } from './composerFields';
import { FixtureCards } from './FixtureCards';
import { TeamRow } from './TeamRow';
import { VenueChips } from './VenueChips';

/** A longer score, such as three sets, is shown at the size of ordinary text. */
const MAX_LARGE_SCORE_LENGTH = 6;

interface MatchTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'label' | 'value'> {
  draftId: string;
  name: Exclude<MatchFieldName, 'venue'>;
}

function MatchTextField({ draftId, name, ...inputProps }: MatchTextFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useDraftField(draftId, name);
  const limit = KIND_FIELDS[name].maxLength;
  return (
    <TextField
      {...inputProps}
      label={t(`composer.match.${name}`)}
      autoCorrect={false}
      value={text}
      onChangeText={setText}
      error={text.length > limit ? t('common.tooLong', { limit }) : undefined}
    />
  );
}

/** A score is free text, so its keyboard opens on the digits and still has letters. */
function ScoreField(props: MatchTextFieldProps) {
  const [score] = useDraftField(props.draftId, props.name);
  return (
    <MatchTextField
      {...props}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      maxFontSizeMultiplier={1.5}
      style={[styles.score, score.length <= MAX_LARGE_SCORE_LENGTH && styles.largeScore]}
    />
  );
}

/** The team, the opponent, the venue and both scores. The return key moves through the inputs. */
export function MatchFields({ draftId, circle, targets }: FieldProps) {
  const { t } = useTranslation();
  const teams = useTeams(circle).data ?? [];
  const [venue, setVenue] = useDraftField(draftId, 'venue');
  const ownScoreInput = useRef<TextInput>(null);
  const opponentScoreInput = useRef<TextInput>(null);
  const focusOwnScore = () => ownScoreInput.current?.focus();
  return (
    <Column style={styles.fields}>
      <FixtureCards draftId={draftId} circle={circle} teams={teams} onSelect={focusOwnScore} />
      {teams.length > 0 && (
        <RowGroup>
          <TeamRow draftId={draftId} teams={teams} />
        </RowGroup>
      )}
      <View ref={targets.registerTarget('opponent')}>
        <MatchTextField
          draftId={draftId}
          name="opponent"
          placeholder={t('composer.match.opponentPlaceholder')}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={focusOwnScore}
        />
      </View>
      <VenueChips value={venue} onChange={setVenue} />
      <Row style={styles.scores}>
        <View ref={targets.registerTarget('ownScore')} style={styles.scoreColumn}>
          <ScoreField
            ref={ownScoreInput}
            draftId={draftId}
            name="ownScore"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => opponentScoreInput.current?.focus()}
          />
        </View>
        <View ref={targets.registerTarget('opponentScore')} style={styles.scoreColumn}>
          <ScoreField
            ref={opponentScoreInput}
            draftId={draftId}
            name="opponentScore"
            returnKeyType="done"
          />
        </View>
      </Row>
      <Hint icon="lightbulb-outline" text={t('composer.match.scoreHint')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { marginBottom: SPACING.md },
  scores: { alignItems: 'flex-start' },
  scoreColumn: { flex: 1 },
  score: { minHeight: 64, textAlign: 'center', fontWeight: '700' },
  largeScore: { fontSize: TEXT_STYLES.title.fontSize },
});
