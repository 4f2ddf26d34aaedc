import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetPropertyInsightsQuery } from '../../store/api/portfolioApi';
import { formatDecimal } from '../../utils/portfolio';
import SectionHeader from '../common/SectionHeader';
import Figure from './Figure';
import FigureRow from './FigureRow';
import FinishedAverageFigure from './FinishedAverageFigure';

/** A property's two averages and the way to its insights. It renders nothing until the property has a turn to average. */
export default function PropertyAverages({ propertyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: insights } = useGetPropertyInsightsQuery(propertyId);

  if (!insights?.summary.turn_count) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('portfolio.period')}
        action={{
          label: t('portfolio.insights.title'),
          onPress: () => navigation.navigate('PropertyInsights', { propertyId }),
        }}
      />
      <FigureRow>
        <Figure
          name="average"
          value={formatDecimal(insights.summary.average_days_to_ready)}
          detail={t('portfolio.turnCount', { count: insights.summary.turn_count })}
        />
        <FinishedAverageFigure insights={insights} />
      </FigureRow>
    </>
  );
}
