import { MAX_SHIFT_HOURS } from './shift';

export const ON_SHIFT_NOTIFICATION = { title: 'You’re on shift', body: 'Sharing your location with your dispatcher.' };

/** Why sharing could not start or has stopped, for the explanation sheet and the notification. */
export const SHARING_PROBLEMS = {
  denied: {
    title: 'Location permission is off',
    message: 'Field Dispatch needs your location to show your dispatcher where you are. Allow it to go on shift.',
  },
  blocked: {
    title: 'Location permission is off',
    message: 'Your phone won’t ask again. In Settings, allow Location for Field Dispatch, then go on shift.',
  },
  approximate: {
    title: 'Precise location is off',
    message:
      'An approximate position can be miles out, so it isn’t shared. In Settings, turn on precise location for Field Dispatch.',
  },
  servicesOff: {
    title: 'Location is off on this phone',
    message: 'Turn on Location in your phone’s settings, then go on shift.',
  },
  expired: {
    title: `Your shift ended after ${MAX_SHIFT_HOURS} hours`,
    message: 'Sharing turns itself off so that it doesn’t follow you home. Still working? Go on shift again.',
  },
  failed: {
    title: 'Couldn’t start sharing',
    message: 'Your phone didn’t start location updates. Keep the app open and try again.',
  },
};
