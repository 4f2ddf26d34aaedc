import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDefect } from '../../config/walkChecklist';
import { sizes } from '../../theme/layout';
import { NOT_APPLICABLE } from '../../utils/walkDraft';
import { getItemLabel } from '../../utils/walkRooms';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import ConditionPicker from './ConditionPicker';
import WalkItemDetails from './WalkItemDetails';

/** One checklist item. `onChange` receives the changed fields of `entry`. Other props go to WalkItemDetails. */
export default function WalkItemCard({ entry, onChange, ...detailsProps }) {
  const { t } = useTranslation();
  const label = getItemLabel(t, entry.item);
  const hasContent = entry.note !== '' || entry.photos.length > 0 || detailsProps.isAddingPhotos;
  const [isExpanded, setIsExpanded] = useState(hasContent);
  const isNotApplicable = entry.condition === NOT_APPLICABLE;
  const hasDetails = isDefect(entry) || hasContent || isExpanded;

  function setCondition(condition) {
    Haptics.selectionAsync();
    setIsExpanded(hasContent);
    onChange({ condition });
  }

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="strong" color={isNotApplicable ? 'secondaryText' : 'text'} style={styles.title}>
          {label}
        </AppText>
        {entry.condition === 'good' && !hasDetails && (
          <Touchable
            aria-label={t('walk.addDetails', { item: label })}
            onPress={() => setIsExpanded(true)}
            style={styles.action}
          >
            <Icon name="camera-outline" color="blue" />
          </Touchable>
        )}
        {/* A saved walk leaves out an item that does not apply, so such an item cannot have a note or a photo. */}
        {!hasContent && (
          <Touchable
            role="checkbox"
            aria-label={`${label}: ${t('walk.notApplicable')}`}
            aria-checked={isNotApplicable}
            onPress={() => setCondition(isNotApplicable ? null : NOT_APPLICABLE)}
            style={styles.action}
          >
            {isNotApplicable ? (
              <Badge tone="blue" icon="checkmark" label={t('walk.notApplicable')} />
            ) : (
              <AppText variant="metadata">{t('walk.notApplicableShort')}</AppText>
            )}
          </Touchable>
        )}
      </View>
      {!isNotApplicable && <ConditionPicker label={label} value={entry.condition} onChange={setCondition} />}
      {hasDetails && <WalkItemDetails entry={entry} label={label} onChange={onChange} {...detailsProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 24, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
