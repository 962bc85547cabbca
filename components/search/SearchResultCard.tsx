import type { Circle } from '@inkfold/core/documents/circle';
import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import { arePhotosExpired } from '@inkfold/core/plans/entitlements';
import { createExcerpt, markMatches, type ExcerptPart } from '@inkfold/core/search/createExcerpt';
import type { SearchDocument } from '@inkfold/core/search/SearchDocument';
import type { SearchResults } from '@inkfold/core/search/SearchIndex';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { APP_FONTS } from '@/constants/fonts';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useLanguage } from '@/hooks/ui/useLanguage';

import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { StoredPhoto } from '../ui/StoredPhoto';
import { getKindIcon } from './getKindIcon';

const THUMBNAIL_SIZE = 72;

interface SearchResultCardProps {
  circle: Circle;
  document: SearchDocument;
  results: SearchResults;
  now: number;
  onPress(document: SearchDocument): void;
}

function MarkedText({ parts }: { parts: ExcerptPart[] }) {
  const styles = useStyles();
  return parts.map(({ text, isMatch }, index) => (
    <Text key={index} testID={isMatch ? 'search-match' : undefined} style={isMatch && styles.match}>
      {text}
    </Text>
  ));
}

export function SearchResultCard({
  circle,
  document,
  results,
  now,
  onPress,
}: SearchResultCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { formatProxyAuthor } = getPaperText(useLanguage());
  const { kind, issue, authorName, bylineName, photoKey } = document;

  const isMessage = kind === 'letter' || kind === 'answer' || kind === 'question';
  const kindName = t(isMessage ? `search.messageKinds.${kind}` : `composer.kinds.${kind}`);
  const issueName = circle.isSpecialEdition
    ? t('circles.specialEdition')
    : t('common.issueNumber', { number: issue.number });
  const author = bylineName ? formatProxyAuthor(bylineName, authorName) : authorName;
  const date = formatDate(issue.date);
  const title = markMatches(document.headline || document.subject, results);
  const excerpt = createExcerpt(document.text, results);
  const hasPhoto = photoKey !== null && !arePhotosExpired(circle, issue.publishAt, now);

  const [titleText, excerptText] = [title, excerpt].map((parts) =>
    parts.map(({ text }) => text).join(''),
  );
  const label = [kindName, titleText, excerptText, author, date, issueName]
    .filter(Boolean)
    .join(', ');
  return (
    <TouchableCard label={label} onPress={() => onPress(document)} style={styles.card}>
      <Row style={styles.row}>
        <Column gap="xs" style={styles.texts}>
          <Row gap="xs">
            <Icon name={getKindIcon(kind)} size={16} color="muted" />
            <AppText variant="overline" color="muted">
              {kindName} · {issueName}
            </AppText>
          </Row>
          {title.length > 0 && (
            <AppText variant={isMessage ? 'label' : 'subheading'} numberOfLines={3}>
              <MarkedText parts={title} />
            </AppText>
          )}
          {excerpt.length > 0 && (
            <AppText style={styles.excerpt} numberOfLines={3}>
              <MarkedText parts={excerpt} />
            </AppText>
          )}
        </Column>
        {hasPhoto && <StoredPhoto circleId={circle.id} photoKey={photoKey} style={styles.photo} />}
      </Row>
      <AppText variant="small" color="muted">
        <MarkedText parts={markMatches(author, results)} />
        {author ? ` · ${date}` : date}
      </AppText>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs },
  row: { alignItems: 'flex-start' },
  texts: { flex: 1 },
  excerpt: { fontFamily: APP_FONTS.prose },
  match: { backgroundColor: colors.pageHighlight, color: colors.text },
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
}));
