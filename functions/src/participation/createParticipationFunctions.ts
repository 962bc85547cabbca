import { setPollContract, setWeeklyQuestionContract } from '@inkfold/core/contracts/weekly';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable } from '../shared/createCallable';
import { setPoll } from './setPoll';
import { setWeeklyQuestion } from './setWeeklyQuestion';

export function createParticipationFunctions(services: FunctionServices) {
  return {
    setWeeklyQuestion: createCallable(setWeeklyQuestionContract, (call) =>
      setWeeklyQuestion(services, call),
    ),
    setPoll: createCallable(setPollContract, (call) => setPoll(services, call)),
  };
}
