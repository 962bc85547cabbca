// The random schedule changes of a `CircleSimulation`. `fields` go to `updateCircle`.

import { isPaused } from '@inkfold/core/time/rhythm';
import { addDays } from '@inkfold/core/time/zonedTime';

const TIME_ZONES = ['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland', 'Asia/Kolkata'];

export function pickTimeChange(simulation) {
  const isDue = simulation.circle.openIssue.publishAt <= simulation.backend.now;
  return {
    actionName: isDue ? 'moveScheduleWhileDue' : 'moveSchedule',
    fields: {
      publishWeekday: simulation.pickInteger(0, 6),
      publishHour: simulation.pickInteger(0, 23),
      timeZone: simulation.pickItem(TIME_ZONES),
    },
  };
}

export function pickRhythmChange(simulation) {
  if (isPaused(simulation.circle, simulation.backend.now)) {
    return { actionName: 'endPause', fields: { pausedUntil: null } };
  }
  if (simulation.pickInteger(0, 1) === 0) {
    const pausedUntil = addDays(simulation.today, simulation.pickInteger(5, 35));
    return { actionName: 'startPause', fields: { pausedUntil } };
  }
  const intervalWeekCount = simulation.pickItem([1, 1, 2, 4]);
  return { actionName: 'changeInterval', fields: { intervalWeekCount } };
}
