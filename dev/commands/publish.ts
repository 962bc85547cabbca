// `npm run dev:publish`: makes the open issues of a running `npm run dev` due now.
import { callDevFunction } from '../callDevFunction';
import { createLocalServices } from '../createLocalServices';
import { applyLocalEnvironment, getMediaDirectory } from '../environment';
import { makeIssuesDue } from '../makeIssuesDue';
import { DEV_PROJECT_ID } from '../ports';

async function main(): Promise<void> {
  applyLocalEnvironment();
  await callDevFunction('listSentPushes').catch(() => {
    console.error('The emulators are not running. Start `npm run dev` first.');
    process.exit(1);
  });
  await makeIssuesDue(createLocalServices(DEV_PROJECT_ID, getMediaDirectory()).firestore);
  await callDevFunction('runScheduler');
  console.log('The open issues are being published.');
}

void main();
