import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import Button from '../common/Button';
import ButtonField from '../common/ButtonField';
import MonthCalendar from '../common/MonthCalendar';
import Sheet from '../common/Sheet';

const MAX_LISTED_DATE_COUNT = 3;

/** Names the next dates of `value`, and opens a calendar on which each tap adds or removes one. */
export default function NonWorkingDatesField({ today, value, error, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const label = t('propertyScheduling.nonWorkingDates');
  const upcomingDates = value.filter((date) => date >= today).sort();
  const dates = upcomingDates
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map((date) => formatDate(date, 'short'))
    .join(', ');
  const unlistedCount = upcomingDates.length - MAX_LISTED_DATE_COUNT;

  function toggleDate(date) {
    onChange(value.includes(date) ? value.filter((otherDate) => otherDate !== date) : [...value, date]);
  }

  return (
    <>
      <ButtonField
        label={label}
        error={error}
        icon="calendar-outline"
        text={unlistedCount > 0 ? t('propertyScheduling.moreDates', { dates, unlistedCount }) : dates}
        placeholder={t('propertyScheduling.noUpcomingDates')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          subtitle={t('propertyScheduling.nonWorkingDatesHint')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <MonthCalendar selectedDates={value} today={today} onChange={toggleDate} />
        </Sheet>
      )}
    </>
  );
}
