import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import { signOut } from '../../store/slices/sessionSlice';

export default function AccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <Screen title={t('tabs.Account')}>
      <ScrollContent>
        <Button variant="secondary" label={t('common.signOut')} onPress={() => dispatch(signOut())} />
      </ScrollContent>
    </Screen>
  );
}
