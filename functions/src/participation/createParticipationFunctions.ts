import { getCalendarContract, updateEventContract } from '@inkfold/core/contracts/calendar';
import { getIssueProgressContract } from '@inkfold/core/contracts/newsroom';
import { importFixturesContract } from '@inkfold/core/contracts/fixtures';
import {
  listAnsweredQuestionsContract,
  setPollContract,
  setWeeklyQuestionContract,
} from '@inkfold/core/contracts/weekly';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable, createCommand } from '../shared/createCallable';
import { getCalendar } from './getCalendar';
import { getIssueProgress } from './getIssueProgress';
import { importFixtures } from './importFixtures';
import { listAnsweredQuestions } from './listAnsweredQuestions';
import { setPoll } from './setPoll';
import { setWeeklyQuestion } from './setWeeklyQuestion';
import { updateEvent } from './updateEvent';

export function createParticipationFunctions(services: FunctionServices) {
  return {
    setWeeklyQuestion: createCallable(setWeeklyQuestionContract, (call) =>
      setWeeklyQuestion(services, call),
    ),
    setPoll: createCallable(setPollContract, (call) => setPoll(services, call)),
    listAnsweredQuestions: createCallable(listAnsweredQuestionsContract, (call) =>
      listAnsweredQuestions(services, call),
    ),
    getIssueProgress: createCallable(getIssueProgressContract, (call) =>
      getIssueProgress(services, call),
    ),
    getCalendar: createCallable(getCalendarContract, (call) => getCalendar(services, call)),
    updateEvent: createCommand(updateEventContract, (call) => updateEvent(services, call)),
    importFixtures: createCommand(importFixturesContract, (call) => importFixtures(services, call)),
  };
}
