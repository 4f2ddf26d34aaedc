import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from './AppText';
import DiscardActions from './DiscardActions';
import Sheet from './Sheet';

/** While `isDirty`, asks before the screen is left by any means. */
export default function DiscardGuard({ isDirty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }

  const closeSheet = () => setBlockedAction(null);
  function discardChanges() {
    closeSheet();
    navigation.dispatch(blockedAction);
  }

  return (
    <Sheet
      title={t('common.discardTitle')}
      onClose={closeSheet}
      footer={<DiscardActions onKeep={closeSheet} onDiscard={discardChanges} />}
    >
      <AppText color="secondaryText">{t('common.discardMessage')}</AppText>
    </Sheet>
  );
}
