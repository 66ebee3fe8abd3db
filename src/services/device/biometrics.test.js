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

test.each([
  ['success', {success: true}],
  ['cancelled', {success: false, error: 'User cancellation'}],
])('resolves with %s for %j', async (expectedResult, response) => {
  mockSensor.simplePrompt.mockResolvedValue(response);

  expect(await createBiometrics().prompt(PROMPT)).toBe(expectedResult);
});

test('resolves with failed after a lockout', async () => {
  mockSensor.simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await createBiometrics().prompt(PROMPT)).toBe('failed');
});
