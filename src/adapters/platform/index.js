import { appState } from './appState';
import { config } from './config';
import { network } from './network';
import { secureStore } from './secureStore';
import { settingsStore } from './settingsStore';
import { sqlite } from './sqlite';

export const platformAdapters = { appState, config, network, secureStore, settingsStore, sqlite };
