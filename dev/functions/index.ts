import { REGION } from '@inkfold/core/appIdentity';
import { getFunctions } from 'firebase-admin/functions';
import { onRequest } from 'firebase-functions/https';

import { createCloudTaskQueue } from '../../functions/src/adapters/createCloudTaskQueue';
import { createSmtpMailer } from '../../functions/src/adapters/createSmtpMailer';
import { createFunctions } from '../../functions/src/createFunctions';
import { createLocalServices, getLocalApp } from '../createLocalServices';
import { getAddress, getMediaDirectory } from '../environment';
import { DEV_PROJECT_ID } from '../ports';
import { runScheduledFunctions } from '../runFunction';

const localServices = createLocalServices(DEV_PROJECT_ID, getMediaDirectory());
const functions = createFunctions({
  ...localServices,
  mailer: createSmtpMailer(() => ({
    url: `smtp://${getAddress('smtp')}`,
    from: 'Inkfold <post@inkfold.example>',
  })),
  taskQueue: createCloudTaskQueue(getFunctions(getLocalApp(DEV_PROJECT_ID))),
});

module.exports = {
  ...functions,
  runScheduler: onRequest({ region: REGION }, async (_request, response) => {
    await runScheduledFunctions(functions);
    response.sendStatus(204);
  }),
  listSentPushes: onRequest({ region: REGION }, (_request, response) => {
    response.json(localServices.pushService.sentPushes);
  }),
};
