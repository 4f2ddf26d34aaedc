import { useTranslation } from 'react-i18next';

import { callPhone } from '../../utils/phone';
import IconButton from '../common/IconButton';

/** Renders nothing for an empty `phone`. */
export default function CallButton({ name, phone }) {
  const { t } = useTranslation();

  if (!phone) {
    return null;
  }
  return (
    <IconButton
      icon="call-outline"
      variant="active"
      label={t('team.call', { name })}
      onPress={() => callPhone(phone)}
    />
  );
}
