import { circleNameSchema } from '@inkfold/core/contracts/circles';
import { canHaveBranding, type Circle } from '@inkfold/core/documents/circle';
import { isPaused } from '@inkfold/core/time/rhythm';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpdateCircle } from '@/hooks/circles/useCircles';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';
import { getZoneCity } from '@/locales/createFormatter';
import { LANGUAGE_OPTIONS } from '@/locales/languageOptions';

import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';
import { TextRow } from '../ui/TextRow';
import { AccentColorRow } from './AccentColorRow';
import { LogoRow } from './LogoRow';

/** For the editors of a weekly paper. */
export function PaperSection({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayMonth, formatWeekday, formatClockTime } = useFormatter();
  const { id: circleId, publishWeekday, publishHour, timeZone, pausedUntil } = circle;
  const now = useNow();
  const rhythmText =
    pausedUntil && isPaused(circle, now)
      ? t('rhythm.pause.summary', { date: formatDayMonth(pausedUntil) })
      : t(`rhythm.intervals.weeks${circle.intervalWeekCount}`);
  const updateCircle = useUpdateCircle(circleId);
  const [selectedLanguage, selectLanguage] = useOptimisticValue(circle.language, (language) =>
    updateCircle({ language }),
  );
  return (
    <Section title={t('circleSettings.sections.paper')}>
      <RowGroup>
        <TextRow
          title={t('circles.form.name')}
          icon="format-title"
          value={circle.name}
          schema={circleNameSchema}
          saveText={(name) => updateCircle({ name })}
        />
        <ListRow
          title={t('circleSettings.schedule.title')}
          subtitle={[
            `${formatWeekday(publishWeekday)}, ${formatClockTime(publishHour)} · ${getZoneCity(timeZone)}`,
            rhythmText,
          ].join('\n')}
          icon="clock-outline"
          onPress={() => navigation.navigate('Schedule', { circleId })}
        />
        <ListRow
          title={t('circles.form.style')}
          subtitle={t(`common.styles.${circle.style}`)}
          icon="palette-outline"
          onPress={() => navigation.navigate('PaperStyle', { circleId })}
        />
        {canHaveBranding(circle) && <LogoRow circle={circle} />}
        {canHaveBranding(circle) && <AccentColorRow circle={circle} />}
        <ChoiceRow
          title={t('circleSettings.language.title')}
          icon="translate"
          value={selectedLanguage}
          options={LANGUAGE_OPTIONS}
          onChange={selectLanguage}
        />
      </RowGroup>
    </Section>
  );
}
