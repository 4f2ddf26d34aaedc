import { Calendar } from 'react-native-calendars';

import { useTheme } from '../../theme/ThemeContext';
import MonthCalendarDay from './MonthCalendarDay';
import MonthCalendarHeader from './MonthCalendarHeader';

/** Every date is YYYY-MM-DD. `today` is the property's date, which can differ from the phone's. */
export default function MonthCalendar({ value, today, minDate, maxDate, onChange }) {
  const { colors } = useTheme();

  return (
    <Calendar
      initialDate={value ?? minDate ?? today}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={{ [today]: { today: true }, [value]: { selected: true } }}
      onDayPress={({ dateString }) => onChange(dateString)}
      showSixWeeks
      disableMonthChange
      customHeader={MonthCalendarHeader}
      dayComponent={(dayProps) => <MonthCalendarDay {...dayProps} minDate={minDate} maxDate={maxDate} />}
      theme={{ calendarBackground: colors.card, weekVerticalMargin: 0 }}
    />
  );
}
