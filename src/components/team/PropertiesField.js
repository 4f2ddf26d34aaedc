import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ButtonField from '../common/ButtonField';
import { describeProperties } from './accessText';
import PropertiesSheet from './PropertiesSheet';

/** Chooses any number of `properties`. `value` holds their ids. */
export default function PropertiesField({ properties, hint, error, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ButtonField
        label={t('team.access.properties')}
        hint={hint}
        error={error}
        text={describeProperties(t, value, properties)}
        placeholder={t('team.access.chooseProperties')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PropertiesSheet properties={properties} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
