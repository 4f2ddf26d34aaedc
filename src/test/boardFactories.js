import { OPEN_STAGES } from '../config/turns';
import { createList } from './testServer';

/** Returns the GET /turns response for `turns`, each with a loss of $480, and with totals for `stages`. */
export function createBoardResponse(turns, stages = OPEN_STAGES) {
  const stageTotals = stages.map((stage) => {
    const turnCount = turns.filter((turn) => turn.stage === stage).length;
    return { stage, turn_count: turnCount, vacancy_loss_cents: turnCount * 48000 };
  });
  return { ...createList(turns), stage_totals: stageTotals };
}
