import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getWalkParams } from '../../utils/taskWalk';
import Button from '../common/Button';

/** `turn` is a Turn or a BoardTurn. */
export default function WalkUnitButton({ turn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon="camera"
      label={t('turn.walkUnit')}
      onPress={() => navigation.navigate('Walk', getWalkParams({ ...turn, turn_id: turn.id }))}
    />
  );
}
