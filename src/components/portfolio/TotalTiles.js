import { useFormatter } from '../../hooks/useFormatter';
import Figure from './Figure';
import FigureRow from './FigureRow';

/** `figures` is a portfolio item or the portfolio's totals. */
export default function TotalTiles({ figures }) {
  const { formatDollars } = useFormatter();

  return (
    <FigureRow>
      <Figure name="activeTurns" tone="blue" value={figures.active_turn_count} />
      <Figure name="overdue" tone={figures.overdue_count > 0 ? 'red' : 'green'} value={figures.overdue_count} />
      <Figure name="openLoss" tone="amber" value={formatDollars(figures.open_loss_cents)} />
    </FigureRow>
  );
}
