export const OPEN_STAGES = ['notice', 'vacant', 'in_progress', 'inspection', 'ready'];
export const CLOSED_STAGES = ['leased', 'cancelled'];

export const STAGE_TONES = {
  notice: 'neutral',
  vacant: 'amber',
  in_progress: 'blue',
  inspection: 'violet',
  ready: 'green',
  leased: 'green',
  cancelled: 'neutral',
};
