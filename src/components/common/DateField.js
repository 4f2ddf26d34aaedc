import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import ButtonField from './ButtonField';
import DateSheet from './DateSheet';

/** Chooses a YYYY-MM-DD date. Other props go to DateSheet. */
export default function DateField({
  label,
  hint,
  error,
  icon = 'calendar-outline',
  placeholder,
  value,
  onChange,
  style,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ButtonField
        label={label}
        hint={hint}
        error={error}
        icon={icon}
        text={value && formatDate(value)}
        placeholder={placeholder ?? t('common.chooseDate')}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <DateSheet {...sheetProps} title={label} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
