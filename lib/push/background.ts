import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { localChannel } from './local-channel';

const TASK = 'poll-alerts';
/** The shortest that either system allows. */
const INTERVAL_MINUTES = 15;

export function startBackgroundPolling() {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    localChannel.poll().then(
      () => Success,
      () => Failed,
    ),
  );
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
