import { filterPeople, type SearchPerson } from '@inkfold/core/search/searchPeople';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '../circles/MemberAvatar';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { RowGroup } from '../ui/Section';
import { Column } from '../ui/Stack';

/** A club has up to 500 authors. The others are found by name. */
const MAX_VISIBLE_COUNT = 30;

interface PersonListProps {
  circleId: string;
  people: SearchPerson[];
  onSelect(person: SearchPerson): void;
}

export function PersonList({ circleId, people, onSelect }: PersonListProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const matches = filterPeople(people, text).slice(0, MAX_VISIBLE_COUNT);
  return (
    <Column>
      {people.length > MAX_VISIBLE_COUNT && (
        <SearchField placeholder={t('search.findPerson')} value={text} onChangeText={setText} />
      )}
      {matches.length === 0 ? (
        <AppText color="muted">{t('common.noMatches')}</AppText>
      ) : (
        <RowGroup>
          {matches.map((person) => (
            <ListRow
              key={person.id}
              title={person.name}
              leading={
                <MemberAvatar
                  member={{
                    circleId,
                    userId: person.id,
                    displayName: person.name,
                    portrait: person.portrait,
                  }}
                  size={32}
                />
              }
              onPress={() => onSelect(person)}
            />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}
