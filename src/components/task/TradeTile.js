import { STATUS_TONES, TRADE_ICONS } from '../../config/tasks';
import IconTile from '../common/IconTile';

/** A trade's icon, tinted by the task's `status` unless `tone` is given. */
export default function TradeTile({ trade, status = 'assigned', tone, size }) {
  return <IconTile icon={TRADE_ICONS[trade]} tone={tone ?? STATUS_TONES[status]} size={size} />;
}
