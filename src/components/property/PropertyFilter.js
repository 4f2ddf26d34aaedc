import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePropertyFilter } from '../../hooks/usePropertyFilter';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import OptionRow from '../common/OptionRow';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';

/** A tab header's subtitle that shows and changes usePropertyFilter. */
export default function PropertyFilter() {
  const { t } = useTranslation();
  const { properties, property, propertyId, setPropertyId } = usePropertyFilter();
  const [isOpen, setIsOpen] = useState(false);
  const selectedName = property?.name ?? t('common.allProperties');

  function selectProperty(selectedId) {
    setPropertyId(selectedId);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('common.property')}: ${selectedName}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="metadata" numberOfLines={2} style={styles.name}>
          {selectedName}
        </AppText>
        <Icon name="chevron-down" size={14} color="secondaryText" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('common.property')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('common.property')}>
            {[{ id: null, name: t('common.allProperties') }, ...properties].map(({ id, name }) => (
              <OptionRow key={id} title={name} isSelected={id === propertyId} onPress={() => selectProperty(id)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the title above it, to a height of 44.
  button: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: -26, paddingTop: 26 },
  name: { flexShrink: 1 },
});
