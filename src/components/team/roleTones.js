export const ROLE_TONES = { pm: 'violet', sm: 'blue', tech: 'green', vendor: 'amber' };
