import { isEditorRole } from '@inkfold/core/documents/membership';
import { LIMITS } from '@inkfold/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useTeams } from '@/hooks/circles/useTeams';
import { useDraftField, useDraftValue } from '@/hooks/drafts/useDrafts';

import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import type { FieldProps } from './composerFields';
import { DraftLineField } from './DraftLineField';
import { TeamRow } from './TeamRow';

function BylineRow({ draftId, targets, onFocusField }: FieldProps) {
  const { t } = useTranslation();
  const hasByline = useDraftValue(draftId, ({ fields }) => fields.bylineName !== '');
  const [isExpanded, setIsExpanded] = useState(hasByline);
  if (isExpanded) {
    return (
      <View ref={targets.registerTarget('bylineName')} style={styles.field}>
        <DraftLineField
          draftId={draftId}
          name="bylineName"
          limit={LIMITS.displayNameLength}
          onFocus={() => onFocusField('bylineName')}
        />
      </View>
    );
  }
  return (
    <ListRow
      icon="account-edit-outline"
      title={t('composer.byline')}
      subtitle={t('composer.bylineHint')}
      onPress={() => setIsExpanded(true)}
    />
  );
}

/** The team, the byline, and an editor's pin. */
export function PostOptions({ membership, ...fieldProps }: OwnCircle & FieldProps) {
  const { draftId, circle } = fieldProps;
  const { t } = useTranslation();
  const teams = useTeams(circle).data ?? [];
  // A match has its team among its own fields.
  const isMatch = useDraftValue(draftId, ({ fields }) => fields.kind === 'match');
  const hasTeamRow = teams.length > 0 && !isMatch;
  const [isPinned, setIsPinned] = useDraftField(draftId, 'isPinned');
  return (
    <RowGroup>
      {hasTeamRow && <TeamRow draftId={draftId} teams={teams} />}
      <BylineRow {...fieldProps} />
      {isEditorRole(membership.role) && !circle.isSpecialEdition && (
        <SwitchRow
          icon="pin-outline"
          title={t('composer.pin')}
          subtitle={t('composer.pinHint')}
          value={isPinned}
          onChange={setIsPinned}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: SPACING.md } });
