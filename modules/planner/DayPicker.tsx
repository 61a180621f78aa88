import { createContext, useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { PLANNER_DAYS } from '@/constants/planner';
import { RADIUS, SIZE } from '@/constants/theme';
import type { Weekday } from '@/engine/model/page';
import {
  daysAfter,
  daysOfWeek,
  firstOfMonth,
  firstOfNextMonth,
  firstOfWeek,
  type Day,
} from '@/engine/planner/days';
import { formatDay } from '@/engine/planner/wording';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  readonly value: Day;
  readonly weekStart: Weekday;
  readonly onChange: (day: Day) => void;
}

const THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const Choice = createContext<Pick<Props, 'value' | 'onChange'> | undefined>(undefined);

const NoHeader = (): null => null;

function DayButton({ date }: { readonly date?: DateData }): ReactElement | null {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const choice = useContext(Choice);
  if (!date || !choice) return null;
  const chosen = date.dateString === choice.value;
  return (
    <Tappable
      aria-label={formatDay(date.dateString, 'fullDate', i18n.language)}
      active={chosen}
      style={[styles.day, chosen && styles.chosen]}
      onPress={() => choice.onChange(date.dateString)}
    >
      <Typography tone={chosen ? 'onAccent' : 'ink'}>{date.day}</Typography>
    </Tappable>
  );
}

/** The library lays out the month. Its own header and days speak only English and are too small for a thumb. */
export function DayPicker({ value, weekStart, onChange }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(firstOfMonth(value));
  const [previous, next] = [firstOfMonth(daysAfter(month, -1)), firstOfNextMonth(month)];
  return (
    <View>
      <Row>
        <IconButton
          glyph="chevron-left"
          label={t('planner.previousMonth')}
          disabled={previous < PLANNER_DAYS.first}
          onPress={() => setMonth(previous)}
        />
        <Typography variant="strong" aria-live="polite" style={styles.centered}>
          {formatDay(month, 'month', i18n.language)}
        </Typography>
        <IconButton
          glyph="chevron-right"
          label={t('planner.nextMonth')}
          disabled={next > PLANNER_DAYS.last}
          onPress={() => setMonth(next)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {daysOfWeek(firstOfWeek(month, weekStart)).map((day) => (
          <Typography key={day} variant="caption" tone="muted" style={styles.centered}>
            {formatDay(day, 'shortWeekday', i18n.language)}
          </Typography>
        ))}
      </Row>
      <Choice value={{ value, onChange }}>
        <Calendar
          key={month}
          current={month}
          firstDay={weekStart}
          hideExtraDays
          theme={THEME}
          style={styles.month}
          customHeader={NoHeader}
          dayComponent={DayButton}
        />
      </Choice>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  centered: { flex: 1, textAlign: 'center' },
  // Room for six weeks, so that the arrows stay put from month to month.
  month: { paddingLeft: 0, paddingRight: 0, minHeight: SIZE.target * 6 },
  day: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chosen: { backgroundColor: palette.accent },
}));
