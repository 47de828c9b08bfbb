import type { CalendarDay } from '@lanyard/core/api/team';
import { toDate, type Day } from '@lanyard/core/rules/calendar';
import { sayMonth, shiftMonth, weeksOf } from '@lanyard/core/rules/months';
import { dayParts, sayDay, sayWeekday } from '@lanyard/core/rules/wording';
import { isWeekend } from 'date-fns/isWeekend';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Inline, Stack } from '@/components/common/Layout';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { useIsCramped } from '@/hooks/layout';
import { themed, usePalette } from '@/theme';
import { RADIUS } from '@/theme/metrics';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Seven columns have to fit a small phone. Each day's label says in full what it shows. */
const LARGEST_TEXT = 1.3;

const SIGNS = {
  approved: { icon: 'person', tone: 'good' },
  pending: { icon: 'time', tone: 'pending' },
  holiday: { icon: 'sunny', tone: 'neutral' },
} as const;

interface Props {
  chosen: Day;
  today: Day;
  /** Those of the chosen day's month, once they have loaded. */
  days?: CalendarDay[];
  onChoose: (date: Day) => void;
}

/** The month of the chosen day, with how many are off on each. */
export function MonthGrid({ chosen, today, days, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const weekStyle = [styles.week, useIsCramped() && styles.crampedWeek];
  function turn(months: number): void {
    const first = shiftMonth(chosen, months);
    onChoose(first === shiftMonth(today, 0) ? today : first);
  }
  return (
    <Stack>
      <Inline style={styles.bar}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => turn(-1)} />
        <Text variant="section" role="heading" aria-level={2} aria-live="polite">
          {sayMonth(chosen)}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => turn(1)} />
      </Inline>
      <View aria-hidden style={weekStyle}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="capitals"
            ink="muted"
            centred
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={styles.column}
          >
            {name}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {weeksOf(chosen).map((week, row) => (
          <View key={row} style={weekStyle}>
            {week.map((date, column) => (
              <View key={column} style={styles.column}>
                {date !== null && (
                  <DayCell
                    {...days?.find((day) => day.date === date)}
                    date={date}
                    isChosen={date === chosen}
                    isToday={date === today}
                    onChoose={onChoose}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Inline wrap aria-hidden style={styles.legend}>
        <Sign of="approved" words="Off" />
        <Sign of="pending" words="Pending" />
        <Sign of="holiday" words="Holiday" />
      </Inline>
    </Stack>
  );
}

interface CellProps extends Partial<CalendarDay>, Pick<Props, 'onChoose'> {
  date: Day;
  isChosen: boolean;
  isToday: boolean;
}

function DayCell({
  date,
  approved = 0,
  pending = 0,
  holiday,
  isChosen,
  isToday,
  onChoose,
}: CellProps): ReactElement {
  const styles = useStyles();
  const isWorking = !holiday && !isWeekend(toDate(date));
  const said = [
    `${sayWeekday(date)} ${sayDay(date)}`,
    holiday,
    approved && `${approved} off`,
    pending && `${pending} pending`,
  ];
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={said.filter(Boolean).join(', ')}
      onPress={() => onChoose(date)}
      style={({ pressed }) => [
        styles.day,
        isWorking && styles.working,
        approved > 0 && styles.off,
        isChosen && styles.chosen,
        pressed && styles.pressed,
      ]}
    >
      <Text
        variant="strong"
        ink={isWorking ? 'text' : 'muted'}
        centred
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={isToday && styles.today}
      >
        {dayParts(date).date}
      </Text>
      {holiday ? <Sign of="holiday" /> : null}
      {approved > 0 && <Sign of="approved" words={String(approved)} />}
      {pending > 0 && <Sign of="pending" words={String(pending)} />}
    </Tappable>
  );
}

function Sign({ of, words }: { of: keyof typeof SIGNS; words?: string }): ReactElement {
  const { icon, tone } = SIGNS[of];
  const color = usePalette().tones[tone].text;
  return (
    <Inline gap={3}>
      <Icon name={icon} size={12} color={color} />
      {words ? (
        <Text variant="tile" maxFontSizeMultiplier={LARGEST_TEXT} style={{ color }}>
          {words}
        </Text>
      ) : null}
    </Inline>
  );
}

const useStyles = themed(({ accent, onAccent, field, page, tones }) => ({
  bar: { justifyContent: 'space-between', marginTop: -8 },
  week: { flexDirection: 'row', marginHorizontal: -2 },
  // Extends into the gutter, so that a day is 44 points wide on a 320-point screen.
  crampedWeek: { marginHorizontal: -10 },
  column: { flex: 1 },
  day: {
    flexGrow: 1,
    minHeight: 52,
    paddingVertical: 4,
    gap: 2,
    alignItems: 'center',
    borderWidth: 2,
    borderColor: page,
    borderRadius: RADIUS + 2,
  },
  working: { backgroundColor: field },
  off: { backgroundColor: tones.good.fill },
  chosen: { borderColor: accent },
  pressed: { opacity: 0.6 },
  today: { minWidth: 26, color: onAccent, backgroundColor: accent, borderRadius: RADIUS, overflow: 'hidden' },
  legend: { justifyContent: 'center' },
}));
