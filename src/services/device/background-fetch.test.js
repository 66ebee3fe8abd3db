import BackgroundFetch from 'react-native-background-fetch';
import {createFakeBackgroundFetch} from '../../../dev/fakes/background-fetch';
import {createBackgroundFetch} from './background-fetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const emitFetch = () => BackgroundFetch.configure.mock.lastCall[1]('task-1');
const emitTimeout = () => BackgroundFetch.configure.mock.lastCall[2]('task-1');
const emitHeadlessEvent = timeout =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({
    taskId: 'task-1',
    timeout,
  });

beforeEach(() => jest.clearAllMocks());

test('finishes the task only after its listener', async () => {
  const steps = [];
  BackgroundFetch.finish.mockImplementationOnce(taskId => steps.push(taskId));
  createBackgroundFetch().subscribe(async () => {
    await new Promise(resolve => setTimeout(resolve));
    steps.push('listener');
  });

  await emitFetch();

  expect(steps).toEqual(['listener', 'task-1']);
});

test('finishes the task when a listener throws', async () => {
  createBackgroundFetch().subscribe(() => {
    throw new Error('Network Error');
  });

  await emitFetch();

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

describe.each([
  ['background-fetch adapter', createBackgroundFetch, emitFetch],
  ['fake', createFakeBackgroundFetch, fake => fake.emit()],
])('%s', (_name, createService, runFetch) => {
  test('does not call a listener that unsubscribed', async () => {
    const backgroundFetch = createService();
    const listener = jest.fn();
    const unsubscribe = backgroundFetch.subscribe(listener);

    unsubscribe();
    await runFetch(backgroundFetch);

    expect(listener).not.toHaveBeenCalled();
  });

  test('calls the other listeners when one rejects', async () => {
    const backgroundFetch = createService();
    const listener = jest.fn();
    backgroundFetch.subscribe(() => Promise.reject(new Error('Network Error')));
    backgroundFetch.subscribe(listener);

    await runFetch(backgroundFetch);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('finishes the task on timeout', () => {
  createBackgroundFetch();

  emitTimeout();

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test.each([
  [1, false],
  [0, true],
])(
  'runs the headless task %i times when timeout is %s',
  async (expectedCount, timeout) => {
    const task = jest.fn();
    createBackgroundFetch().registerHeadlessTask(task);

    await emitHeadlessEvent(timeout);

    expect(task).toHaveBeenCalledTimes(expectedCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);

test('the headless task can run a listener that it subscribed', async () => {
  const backgroundFetch = createBackgroundFetch();
  const listener = jest.fn();
  backgroundFetch.registerHeadlessTask(runListeners => {
    backgroundFetch.subscribe(listener);
    return runListeners();
  });

  await emitHeadlessEvent(false);

  expect(listener).toHaveBeenCalledTimes(1);
});
