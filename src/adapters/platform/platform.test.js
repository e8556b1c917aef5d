import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import { appState } from './appState';
import { network } from './network';
import { secureStore } from './secureStore';
import { sqlite } from './sqlite';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('secureStore writes items that a locked phone can read', async () => {
  await secureStore.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('network turns off the reachability check, which would request a third-party host', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('network treats an unknown state as connected', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  [true, null, false].forEach((isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
  expect(listener.mock.calls).toEqual([[true], [true], [false]]);
});

test('appState treats a system dialog as the foreground', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  ['active', 'inactive', 'background'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener.mock.calls).toEqual([[true], [true], [false]]);
});

test('sqlite binds the parameters of a query and returns its rows', async () => {
  const getAllAsync = jest.fn().mockResolvedValue([{ id: 'a' }]);
  openDatabaseAsync.mockResolvedValue({ getAllAsync });
  const connection = await sqlite.openDatabase('test.db');

  expect(await connection.query('SELECT ?', ['a'])).toEqual([{ id: 'a' }]);
  expect(getAllAsync).toHaveBeenCalledWith('SELECT ?', ['a']);
});
