import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemeContext, useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';

/** Makes `children` open the explanation of the figure `name`, a key of portfolio.figures. */
export default function Explainable({ name, style, children }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable accessibilityHint={t('portfolio.explainHint')} onPress={() => setIsOpen(true)} style={style}>
        {children}
      </Touchable>
      {isOpen && (
        <ThemeContext value={theme.pageTheme ?? theme}>
          <Sheet title={t(`portfolio.figures.${name}.label`)} onClose={() => setIsOpen(false)}>
            <AppText color="secondaryText">{t(`portfolio.figures.${name}.explanation`)}</AppText>
          </Sheet>
        </ThemeContext>
      )}
    </>
  );
}
