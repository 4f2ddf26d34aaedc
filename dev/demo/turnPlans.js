const { createHash } = require('node:crypto');

const { addDays, addWeekdays } = require('../scripts/dates');

const HISTORY_TURN_COUNT = 26;

/**
 * The open turns of each property. Offsets are days from today. `progress` counts finished tasks, and
 * a half means that the next one has started.
 */
const OPEN_TURNS = {
  'Maple Court': [
    { unitNumber: '204', moveOutOffset: -10, progress: 3 },
    { unitNumber: '312', moveOutOffset: -2, progress: 0.5 },
    { unitNumber: '415', moveOutOffset: -3, progress: 2.5 },
    { unitNumber: '133', moveOutOffset: -4, progress: 0.5 },
    { unitNumber: '225', moveOutOffset: -6, progress: 4 },
    { unitNumber: '508', moveOutOffset: -11, progress: 5 },
    { unitNumber: '420', moveOutOffset: 0, progress: 0 },
    { unitNumber: '301', moveOutOffset: 2, progress: 0 },
    { unitNumber: '117', moveOutOffset: 9, progress: 0, leaseOffset: 21 },
  ],
  'Cedar Ridge': [
    { unitNumber: '1108', moveOutOffset: -5, progress: 2.5, leaseOffset: 2 },
    { unitNumber: '511', moveOutOffset: -6, progress: 2 },
    { unitNumber: '608', moveOutOffset: -1, progress: 0 },
    { unitNumber: '903', moveOutOffset: -6, progress: 4.5 },
    { unitNumber: '210', moveOutOffset: -9, progress: 5 },
    { unitNumber: '706', moveOutOffset: 5, progress: 0 },
  ],
  'Harbor View': [
    { unitNumber: '614', moveOutOffset: -16, progress: 3.5 },
    { unitNumber: '322', moveOutOffset: -13, progress: 3.5 },
    { unitNumber: '109', moveOutOffset: -9, progress: 2.5 },
    { unitNumber: '803', moveOutOffset: -1, progress: 0 },
    { unitNumber: '418', moveOutOffset: -21, progress: 5 },
    { unitNumber: '721', moveOutOffset: 4, progress: 0 },
  ],
  'Juniper Flats': [
    { unitNumber: '215', moveOutOffset: -4, progress: 3.5 },
    { unitNumber: '106', moveOutOffset: -12, progress: 5 },
    { unitNumber: '328', moveOutOffset: 7, progress: 0 },
  ],
};

/** Returns a number from 0 up to 1 that depends only on `keys`, so every run seeds the same demo. */
function drawNumber(...keys) {
  return createHash('sha256').update(keys.join()).digest().readUInt16BE() / 2 ** 16;
}

/** Returns the open and the past turns of `property`, each with the planned and actual dates of its tasks. */
function listTurnPlans(property) {
  const pastTurns = Array.from({ length: HISTORY_TURN_COUNT }, (_, index) => ({
    unitNumber: property.units[(index * 37 + 1) % property.units.length].number,
    moveOutOffset: -19 - index * 3,
    progress: 5,
    isLeased: true,
  }));

  return [...pastTurns, ...OPEN_TURNS[property.name]].map(
    ({ unitNumber, moveOutOffset, leaseOffset, progress, isLeased }) => {
      const moveOutDate = addDays(property.today, moveOutOffset);
      const tasks = planTasks(property, moveOutDate, moveOutOffset);
      const pastLeaseDate = addDays(tasks.at(-1).finishDate, 2 + Math.floor(drawNumber(unitNumber) * 8));
      const futureLeaseDate = leaseOffset ? addDays(property.today, leaseOffset) : null;
      const unit = property.units.find(({ number }) => number === unitNumber);
      return { unit, moveOutDate, tasks, progress, leaseDate: isLeased ? pastLeaseDate : futureLeaseDate };
    },
  );
}

/** Older turns idle more between trades, which gives the portfolio a trend. */
function planTasks({ name, crew, delayRates }, moveOutDate, moveOutOffset) {
  let previousDate = moveOutDate;
  return Object.entries(crew).map(([trade, accountName], index) => {
    const isSameDay = index > 0 && drawNumber(name, moveOutOffset, trade, 'start') < 0.5 + moveOutOffset / 220;
    const isDelayed = drawNumber(name, moveOutOffset, trade, 'delay') < (delayRates[trade] ?? 0);
    const startDate = addWeekdays(previousDate, isSameDay ? 0 : 1);
    previousDate = addWeekdays(startDate, isDelayed ? 3 : 0);
    const hoursToAccept = 1 + 20 * drawNumber(accountName) * drawNumber(moveOutOffset, trade);
    return {
      trade,
      accountName,
      hoursToAccept,
      dueDate: addWeekdays(moveOutDate, index + 1),
      startDate,
      finishDate: previousDate,
    };
  });
}

module.exports = { listTurnPlans };
