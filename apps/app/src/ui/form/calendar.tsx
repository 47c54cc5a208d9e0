import { addDays, type Day, dayOf, monthRange } from '@pos/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { calendarText } from '@/i18n/calendar';
import { IconButton } from '../button';
import { Row } from '../layout';
import { Text } from '../text';
import { sizes, useAppTheme } from '../theme';
import { Touchable } from '../touchable';
import { isRealDay } from './typed-date';

// Six weeks fit any month, and a fixed height keeps the arrows under the finger.
const DAYS_SHOWN = 42;

export function Calendar({ value, onPick }: { value: string; onPick: (day: Day) => void }) {
  const t = useText(calendarText);
  const { colors } = useAppTheme();
  const today = dayOf(new Date());
  const [anchor, setAnchor] = useState(isRealDay(value) ? value : today);
  const { from, to } = monthRange(anchor.slice(0, 7));
  const firstSunday = addDays(from, -new Date(from).getUTCDay());
  const days = Array.from({ length: DAYS_SHOWN }, (_, index) => addDays(firstSunday, index));
  const monthName = t.month(Number(from.slice(5, 7)), from.slice(0, 4));

  return (
    <View>
      <Row>
        <IconButton icon="chevron-left" label={t.previousMonth} onPress={() => setAnchor(addDays(from, -1))} />
        <Text variant="strong" align="center" aria-live="polite" style={styles.month}>
          {monthName}
        </Text>
        <IconButton icon="chevron-right" label={t.nextMonth} onPress={() => setAnchor(addDays(to, 1))} />
      </Row>
      <View style={styles.grid}>
        {t.weekdays.split(' ').map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text variant="tableHead">{weekday}</Text>
          </View>
        ))}
        {days.map((day) => {
          if (day < from || day > to) return <View key={day} style={styles.cell} />;
          const number = Number(day.slice(8));
          const ink = day === value ? 'onPrimary' : 'onSurface';
          return (
            <Touchable
              key={day}
              aria-label={t.day(number, monthName)}
              ink={ink}
              onPress={() => onPick(day)}
              style={[
                styles.cell,
                day === today && { borderWidth: sizes.rule, borderColor: colors.primary },
                day === value && { backgroundColor: colors.primary },
              ]}
            >
              <Text color={ink}>{number}</Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
});
