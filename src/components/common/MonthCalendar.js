import { Calendar } from 'react-native-calendars';

import MonthCalendarDay from './MonthCalendarDay';
import MonthCalendarHeader from './MonthCalendarHeader';

/**
 * Every date is YYYY-MM-DD. `today` is the property's date, which can differ from the phone's. To mark
 * several dates, pass `selectedDates` instead of `value`.
 */
export default function MonthCalendar({ value, selectedDates = [value], today, minDate, maxDate, onChange }) {
  const selections = Object.fromEntries(selectedDates.map((date) => [date, { selected: true }]));

  return (
    <Calendar
      initialDate={value ?? findNearestSelectableDate(today ?? minDate, minDate, maxDate)}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={{ [today]: { today: true }, ...selections }}
      onDayPress={({ dateString }) => onChange(dateString)}
      showSixWeeks
      disableMonthChange
      customHeader={MonthCalendarHeader}
      dayComponent={(dayProps) => <MonthCalendarDay {...dayProps} minDate={minDate} maxDate={maxDate} />}
      // Calendar reads its theme only once, so a background colour would not follow a change to dark mode.
      theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
    />
  );
}

function findNearestSelectableDate(date, minDate, maxDate) {
  if (date < minDate) {
    return minDate;
  }
  return date > maxDate ? maxDate : date;
}
