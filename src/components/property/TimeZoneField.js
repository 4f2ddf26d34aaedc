import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import SelectField from '../common/SelectField';

const NAMED_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Puerto_Rico',
];

export function getPhoneTimeZone() {
  return getCalendars()[0].timeZone ?? NAMED_TIME_ZONES[0];
}

/** Offers the United States' time zones, the phone's and the current `value`. */
export default function TimeZoneField({ value, onChange, hint, error }) {
  const { t } = useTranslation();
  const options = [...new Set([...NAMED_TIME_ZONES, getPhoneTimeZone(), value])].map((timeZone) => ({
    value: timeZone,
    label: NAMED_TIME_ZONES.includes(timeZone)
      ? t(`timeZones.${timeZone}`)
      : timeZone.split('/').pop().replaceAll('_', ' '),
  }));

  return (
    <SelectField
      label={t('properties.form.timeZone')}
      hint={hint ?? t('properties.form.timeZoneHint')}
      options={options}
      value={value}
      onChange={onChange}
      error={error}
    />
  );
}
