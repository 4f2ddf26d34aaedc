import { useTranslation } from 'react-i18next';

import Button from './Button';
import MonthCalendar from './MonthCalendar';
import Sheet from './Sheet';

/** A calendar that closes on the first tap. With `isClearable`, `onChange` may receive null. */
export default function DateSheet({ title, value, today, minDate, maxDate, isClearable, onChange, onClose }) {
  const { t } = useTranslation();

  function selectDate(date) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        isClearable &&
        value && <Button variant="secondary" label={t('common.clearDate')} onPress={() => selectDate(null)} />
      }
    >
      <MonthCalendar value={value} today={today} minDate={minDate} maxDate={maxDate} onChange={selectDate} />
    </Sheet>
  );
}
