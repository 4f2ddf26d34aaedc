import Field from '../common/Field';
import MonthCalendar from '../common/MonthCalendar';

/** An always visible calendar, for a sheet whose main input is one date. */
export default function CalendarField({ error, value, today, minDate, onChange }) {
  return (
    <Field error={error}>
      <MonthCalendar value={value} today={today} minDate={minDate} onChange={onChange} />
    </Field>
  );
}
