import { deleteAccountTask } from '../removal/accountDeletions';
import { createCloudTaskQueue } from './createCloudTaskQueue';

async function enqueueTask() {
  const enqueue = jest.fn();
  const taskQueue = jest.fn(() => ({ enqueue }));
  await createCloudTaskQueue({ taskQueue }).enqueue(deleteAccountTask, { userId: 'anna' });
  return { taskQueue, enqueue };
}

it("addresses the task's function in europe-west3", async () => {
  const { taskQueue } = await enqueueTask();

  expect(taskQueue).toHaveBeenCalledWith('locations/europe-west3/functions/deleteAccountData');
});

it('sends the payload with a dispatch deadline of 1,800 seconds', async () => {
  const { enqueue } = await enqueueTask();

  expect(enqueue).toHaveBeenCalledWith({ userId: 'anna' }, { dispatchDeadlineSeconds: 1800 });
});
