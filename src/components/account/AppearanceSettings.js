import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGES } from '../../i18n';
import { selectSettings, updateSettings } from '../../store/slices/settingsSlice';
import { spacing } from '../../theme/layout';
import Card from '../common/Card';
import ChipField from '../common/ChipField';
import SectionHeader from '../common/SectionHeader';

const THEMES = ['light', 'dark'];

export default function AppearanceSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const systemOption = { value: 'system', label: t('account.appearance.system') };

  return (
    <>
      <SectionHeader title={t('account.appearance.title')} />
      <Card style={styles.card}>
        <ChipField
          label={t('account.appearance.theme')}
          options={[systemOption, ...THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))]}
          value={settings.theme}
          onChange={(theme) => dispatch(updateSettings({ theme }))}
        />
        <ChipField
          label={t('account.appearance.language')}
          options={[systemOption, ...LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))]}
          value={settings.language}
          onChange={(language) => dispatch(updateSettings({ language }))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
});
