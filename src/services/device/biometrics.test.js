import {createFakeBiometrics} from '../../../dev/fakes/biometrics';
import {createBiometrics} from './biometrics';

const mockSensor = {isSensorAvailable: jest.fn(), simplePrompt: jest.fn()};
jest.mock('react-native-biometrics', () => jest.fn(() => mockSensor));

const PROMPT = {title: 'Unlock Shelfway', cancelLabel: 'Use password'};

test.each([true, false])('reports availability %s', async available => {
  mockSensor.isSensorAvailable.mockResolvedValue({available});

  expect(await createBiometrics().isAvailable()).toBe(available);
});

test('is unavailable when the sensor check fails', async () => {
  mockSensor.isSensorAvailable.mockRejectedValue(new Error('No sensor'));

  expect(await createBiometrics().isAvailable()).toBe(false);
});

test("shows the caller's text in the prompt", async () => {
  mockSensor.simplePrompt.mockResolvedValue({success: true});

  await createBiometrics().prompt(PROMPT);

  expect(mockSensor.simplePrompt).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock Shelfway',
    cancelButtonText: 'Use password',
  });
});

const PROMPT_RESPONSES = {
  success: async () => ({success: true}),
  cancelled: async () => ({success: false, error: 'User cancellation'}),
  failed: () => Promise.reject(new Error('Too many attempts')),
};

const createAdapter = result => {
  mockSensor.simplePrompt.mockImplementation(PROMPT_RESPONSES[result]);
  return createBiometrics();
};
const createFake = result => {
  const biometrics = createFakeBiometrics();
  biometrics.setEnrolled(true);
  biometrics.setResult(result);
  return biometrics;
};

describe.each([
  ['biometrics adapter', createAdapter],
  ['fake', createFake],
])('%s', (_name, createService) => {
  test.each(Object.keys(PROMPT_RESPONSES))('resolves with %s', async result => {
    expect(await createService(result).prompt(PROMPT)).toBe(result);
  });
});
