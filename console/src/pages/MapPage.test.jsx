import { fireEvent, screen, within } from '@testing-library/react';

import { MINUTE_MS } from '@console/utils/zonedTime';

import { MapPage } from './MapPage';
import { createBoardHandlers } from '../../testing/boardStubs';
import { createJobSummary, createLocation, createTeamMember } from '../../testing/factories';
import { renderPage } from '../../testing/renderPage';
import { stubApi } from '../../testing/stubApi';

jest.mock('@console/components/map/BaseLayers', () => ({ BaseLayers: () => null }));
// jsdom has no SVG geometry, which Leaflet needs to draw a line.
jest.mock('leaflet', () => ({
  ...jest.requireActual('leaflet'),
  polyline: () => jest.requireActual('leaflet').layerGroup(),
}));

const marco = createTeamMember({ displayName: 'Marco Ortiz', sharingLocation: true });

const createLocationOfAge = (worker, ageMin) =>
  createLocation({ workerId: worker.id, recordedAt: new Date(Date.now() - ageMin * MINUTE_MS).toISOString() });

function renderMap(data, { url = '/map', handlers } = {}) {
  stubApi({ ...createBoardHandlers({ workers: [marco], ...data }), ...handlers });
  const { user } = renderPage(<MapPage />, { path: '/map', url });
  return { user, map: within(screen.getByRole('region', { name: 'Map' })) };
}

test('a marker shows the position’s age and the battery', async () => {
  const { map } = renderMap({ locations: [createLocationOfAge(marco, 4)] });

  expect(await map.findByRole('button', { name: /^Marco Ortiz, 4 min ago battery 80%/ })).not.toBeNull();
});

test('a position older than five minutes is marked as stale', async () => {
  const { map } = renderMap({ locations: [createLocationOfAge(marco, 6)] });

  expect(await map.findByRole('button', { name: /^Marco Ortiz, last seen 6 min ago/ })).not.toBeNull();
});

test('a worker off shift has no marker', async () => {
  const dan = createTeamMember({ displayName: 'Dan Walsh' });
  const { map } = renderMap({
    workers: [marco, dan],
    locations: [marco, dan].map((worker) => createLocationOfAge(worker, 1)),
  });

  await map.findByRole('button', { name: /Marco Ortiz/ });

  expect(map.queryByRole('button', { name: /Dan Walsh/ })).toBeNull();
});

test('a pin lists every job at its coordinates', async () => {
  const jobs = [
    createJobSummary({ customerName: 'Harbor Dental', lat: 51.5, lng: 0 }),
    createJobSummary({ customerName: 'Linden Court', lat: 51.5, lng: 0 }),
    createJobSummary({ customerName: 'Elsewhere', lat: 52, lng: 0 }),
  ];
  const { user, map } = renderMap({ jobs }, { url: '/map?date=2027-03-13' });

  await user.click(await map.findByRole('button', { name: '2 jobs' }));

  expect(map.getAllByRole('link').map((link) => link.pathname)).toEqual([`/jobs/${jobs[0].id}`, `/jobs/${jobs[1].id}`]);
});

test('the slider steps through a worker’s day', async () => {
  const locations = ['14:00', '15:30'].map((time) => createLocation({ recordedAt: `2027-03-13T${time}:00Z` }));
  const handlers = {
    [`GET /dispatch/workers/${marco.id}/pings`]: ({ params }) => ({
      locations: params.date === '2027-03-13' ? locations : [],
    }),
  };
  const { user } = renderMap({}, { url: '/map?date=2027-03-13', handlers });

  await user.click(await screen.findByRole('link', { name: /Marco Ortiz/ }));
  fireEvent.change(await screen.findByRole('slider', { name: /Position at 10:30\sAM/ }), { target: { value: 0 } });

  expect(screen.getByRole('slider', { name: /Position at 9:00\sAM/ })).not.toBeNull();
});
