import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createResponse = (jobId) => ({ notification: { request: { content: { data: { jobId } } } } });

beforeEach(() => jest.resetAllMocks());

test('the channel exists before the permission prompt', async () => {
  await notifications.requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('a notification is shown at once on the channel and carries its job id', async () => {
  await notifications.show({ id: 'job-1', title: 'New job', body: 'Harbor Dental', jobId: '1' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'job-1',
    content: { title: 'New job', body: 'Harbor Dental', data: { jobId: '1' }, sound: true },
    trigger: { channelId: Notifications.setNotificationChannelAsync.mock.calls[0][0] },
  });
});

test('the tap that launched the app is reported and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('1'));
  const onPress = jest.fn();

  notifications.subscribeToPresses(onPress);

  expect(onPress.mock.calls).toEqual([[{ jobId: '1' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const onPress = jest.fn();
  notifications.subscribeToPresses(onPress);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse('2'));

  expect(onPress.mock.calls).toEqual([[{ jobId: '2' }]]);
});
