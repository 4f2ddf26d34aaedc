import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../utils/portfolio';
import Figure from './Figure';

export default function FinishedAverageFigure({ insights }) {
  const { t } = useTranslation();

  return (
    <Figure
      name="finishedAverage"
      value={formatDecimal(insights.finished_average_days)}
      detail={t('portfolio.turnCount', { count: insights.finished_turn_count })}
    />
  );
}
