import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { LANGUAGES } from '../../i18n';
import { updateSettings } from '../../store/slices/settingsSlice';
import Button from '../common/Button';

/** Offers the other language, by its own name. */
export default function LanguageToggle() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const language = LANGUAGES.find((code) => code !== i18n.language);

  return (
    <Button
      variant="link"
      icon="globe-outline"
      label={t(`languages.${language}`)}
      onPress={() => dispatch(updateSettings({ language }))}
    />
  );
}
