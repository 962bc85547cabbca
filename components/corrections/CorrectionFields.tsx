import type { StoryContent } from '@inkfold/core/corrections/getStoryContent';
import type { PostChange } from '@inkfold/core/corrections/PostChange';
import { LIMITS } from '@inkfold/core/limits';
import type { TextFieldName } from '@inkfold/core/posts/getPostValidationError';
import { KIND_FIELDS, type KindField } from '@inkfold/core/posts/kindFields';
import { isMatchField } from '@inkfold/core/posts/matchResult';
import { isServerWrittenKind, listKindFields } from '@inkfold/core/posts/postKinds';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';

import { EventTimeRows } from '../composer/EventTimeRows';
import { VenueChips } from '../composer/VenueChips';
import { Row } from '../ui/Stack';
import { StoredPhoto } from '../ui/StoredPhoto';
import { TextField } from '../ui/TextField';

interface InputProps {
  value: string;
  onChange(value: string): void;
}

interface CorrectionInputProps extends InputProps {
  label: string;
  limit: number;
  /** A `line` wraps, but takes no line break. */
  format: 'line' | 'text';
}

/** Grows with its text, so that the author sees the whole of it. */
function CorrectionInput({ label, limit, format, value, onChange }: CorrectionInputProps) {
  const { t } = useTranslation();
  const excessCount = value.length - limit;
  return (
    <TextField
      label={label}
      value={value}
      onChangeText={onChange}
      multiline
      scrollEnabled={false}
      submitBehavior={format === 'line' ? 'blurAndSubmit' : 'newline'}
      error={excessCount > 0 ? t('composer.overLimit', { count: excessCount, limit }) : undefined}
      style={[styles.input, styles[format]]}
    />
  );
}

function CorrectionKindField({ name, ...input }: InputProps & { name: KindField }) {
  const { t } = useTranslation();
  if (name === 'eventTime')
    return <EventTimeRows eventTime={input.value} onChange={input.onChange} />;
  if (name === 'venue') return <VenueChips {...input} />;
  const { format, maxLength } = KIND_FIELDS[name];
  const label = t(isMatchField(name) ? `composer.match.${name}` : `composer.fields.${name}.label`);
  return <CorrectionInput {...input} label={label} limit={maxLength} format={format} />;
}

interface PostProps {
  /** The post with the changes so far. */
  post: StoryContent;
  onChange(change: PostChange): void;
}

/** A further post of a picture story shows only the texts that it has in print. */
export function TextCorrectionFields({
  post,
  printedPost,
  isFirst,
  onChange,
}: PostProps & { printedPost: StoryContent; isFirst: boolean }) {
  const { t } = useTranslation();
  const getInputProps = (name: TextFieldName): InputProps => ({
    value: post[name],
    onChange: (value) => onChange({ postId: post.id, fields: { [name]: value }, captions: {} }),
  });
  const bodyLabel = t(post.kind === 'recipe' ? 'composer.steps' : 'composer.body');
  return (
    <>
      {(isFirst || printedPost.headline !== '') && (
        <CorrectionInput
          {...getInputProps('headline')}
          label={t('composer.headline')}
          limit={LIMITS.headlineLength}
          format="line"
        />
      )}
      {isFirst &&
        listKindFields(post.kind).map((name) => (
          <CorrectionKindField key={name} name={name} {...getInputProps(name)} />
        ))}
      {(isFirst || printedPost.body !== '') && (
        <CorrectionInput
          {...getInputProps('body')}
          label={bodyLabel}
          limit={LIMITS.bodyLength}
          format="text"
        />
      )}
      {isFirst && printedPost.bylineName !== '' && (
        <CorrectionInput
          {...getInputProps('bylineName')}
          label={t('composer.fields.bylineName.label')}
          limit={LIMITS.displayNameLength}
          format="line"
        />
      )}
    </>
  );
}

/** `firstNumber` is the number of the post's first photo within its picture story. */
export function CaptionCorrectionFields({
  post,
  circleId,
  firstNumber,
  onChange,
}: PostProps & { circleId: string; firstNumber: number }) {
  const { t } = useTranslation();
  if (isServerWrittenKind(post.kind)) return null;
  return post.photoKeys.map((key, index) => (
    <Row key={key} style={styles.captionRow}>
      <StoredPhoto circleId={circleId} photoKey={key} style={styles.photo} />
      <View style={styles.fill}>
        <CorrectionInput
          label={t('corrections.caption', { number: firstNumber + index })}
          limit={LIMITS.captionLength}
          format="line"
          value={post.photoCaptions[index] ?? ''}
          onChange={(value) =>
            onChange({ postId: post.id, fields: {}, captions: { [key]: value } })
          }
        />
      </View>
    </Row>
  ));
}

const styles = StyleSheet.create({
  input: TEXT_STYLES.prose,
  line: { minHeight: CONTROL_HEIGHT - 2 },
  text: { minHeight: 3 * CONTROL_HEIGHT },
  captionRow: { alignItems: 'flex-start' },
  photo: { width: 80, height: 80, borderRadius: RADIUS.sm },
  fill: { flex: 1 },
});
