import type { TaskContract, TaskQueue } from '../../functions/src/services/TaskQueue';

/** Holds tasks in memory until `LocalBackend.runTasks` runs them. */
export class FakeTaskQueue implements TaskQueue {
  readonly pendingTasks: { name: string; payload: unknown }[] = [];

  async enqueue(task: TaskContract, payload: unknown): Promise<void> {
    this.pendingTasks.push({ name: task.name, payload });
  }
}
