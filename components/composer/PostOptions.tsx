import { isEditorRole } from '@inkfold/core/documents/membership';
import { LIMITS } from '@inkfold/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useTeams } from '@/hooks/circles/useTeams';
import { useDraftField, useDraftValue } from '@/hooks/drafts/useDrafts';

import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import type { FieldProps } from './composerFields';
import { DraftLineField } from './DraftLineField';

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
  const [teamId, setTeamId] = useDraftField(draftId, 'teamId');
  const [isPinned, setIsPinned] = useDraftField(draftId, 'isPinned');
  return (
    <RowGroup>
      {teams.length > 0 && (
        <ChoiceRow<string | null>
          icon="account-group-outline"
          title={t('composer.team')}
          value={teamId}
          options={[
            { value: null, label: t('composer.noTeam') },
            ...teams.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={setTeamId}
        />
      )}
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
