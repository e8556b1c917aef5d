import {
  applyPostcodeLookup,
  changePostcode,
  createBlankFormValues,
  createFollowUpFormValues,
  listTownSuggestions,
  toFormValues,
  toJobDetails,
  typeTown,
} from './jobForm';

const OXFORD = { town: 'Oxford', lat: 51.75, lng: -1.25 };
const WOOTTON = { town: 'Wootton', lat: 51.7, lng: -1.31 };
const LOOKUP = { ...OXFORD, towns: [OXFORD] };
const AMBIGUOUS_LOOKUP = { ...OXFORD, towns: [OXFORD, WOOTTON] };

const DETAILS = {
  customerName: 'Harbor Dental',
  contactPhone: '01865 000000',
  contactEmail: null,
  address: '1 High St',
  town: 'Stratford',
  postcode: 'E15',
  lat: 51.54,
  lng: 0,
  description: 'No hot water',
  scheduledStart: new Date(2027, 0, 12, 9, 30).toISOString(),
  durationMin: 45,
};
const JOB_VALUES = toFormValues(DETAILS);
const BLANK_VALUES = createBlankFormValues(new Date(2027, 0, 12, 16, 17));

test("a job's details pass through the form unchanged", () => {
  expect(toJobDetails(JOB_VALUES)).toEqual(DETAILS);
});

test('a new job starts at the next quarter hour, with no optional details', () => {
  expect(toJobDetails(BLANK_VALUES)).toMatchObject({
    scheduledStart: new Date(2027, 0, 12, 16, 30).toISOString(),
    durationMin: 60,
    postcode: null,
    lat: null,
  });
});

test('a follow-up keeps the customer and site, and starts tomorrow at the same time of day', () => {
  const values = createFollowUpFormValues({ ...DETAILS, number: 'J-1042' }, new Date(2027, 0, 20, 15, 0));

  expect(toJobDetails(values)).toEqual({
    ...DETAILS,
    description: 'Follow-up to J-1042.',
    scheduledStart: new Date(2027, 0, 21, 9, 30).toISOString(),
  });
});

test.each(['', '1.5', '1e3', '-5'])('the duration "%s" is not a number of minutes', (durationText) => {
  expect(toJobDetails({ ...JOB_VALUES, durationText }).durationMin).toBeNaN();
});

describe('applyPostcodeLookup', () => {
  test('fills the only town and its coordinates', () => {
    expect(applyPostcodeLookup(BLANK_VALUES, LOOKUP)).toMatchObject({
      town: 'Oxford',
      coordinates: { lat: 51.75, lng: -1.25 },
    });
  });

  test('leaves the choice among several towns to the worker', () => {
    expect(applyPostcodeLookup(JOB_VALUES, AMBIGUOUS_LOOKUP)).toMatchObject({ town: '', coordinates: { lat: 51.75 } });
  });

  test('keeps a typed town and uses its coordinates', () => {
    const values = { ...BLANK_VALUES, town: 'wootton ', townSource: 'typed' };

    expect(applyPostcodeLookup(values, AMBIGUOUS_LOOKUP)).toEqual({ coordinates: { lat: 51.7, lng: -1.31 } });
  });

  test('fills a town that was typed and deleted again', () => {
    expect(applyPostcodeLookup({ ...BLANK_VALUES, townSource: 'typed' }, LOOKUP).town).toBe('Oxford');
  });
});

test("typing one of the postcode's towns moves the coordinates to it", () => {
  expect(typeTown('wootton', AMBIGUOUS_LOOKUP)).toEqual({
    town: 'wootton',
    townSource: 'typed',
    coordinates: { lat: 51.7, lng: -1.31 },
  });
});

test.each([
  ['', ['Town 0', 'Town 1', 'Town 2', 'Town 3', 'Town 4', 'Town 5']],
  ['Town 3', ['Town 0', 'Town 1', 'Town 2', 'Town 3', 'Town 4', 'Town 5']],
  ['n 8', ['Town 8']],
])('the suggestions for the typed town "%s" are at most six', (typedTown, expected) => {
  const towns = Array.from({ length: 10 }, (_, index) => ({ town: `Town ${index}` }));

  expect(listTownSuggestions({ towns }, typedTown).map(({ town }) => town)).toEqual(expected);
});

describe('changePostcode', () => {
  const lookedUpValues = { ...JOB_VALUES, postcode: 'OX1', ...applyPostcodeLookup(JOB_VALUES, LOOKUP) };

  test("clears the coordinates and keeps the job's town", () => {
    expect(changePostcode(JOB_VALUES, 'E16', JOB_VALUES)).toEqual({ postcode: 'E16', coordinates: null });
  });

  test('clears a town that the previous postcode filled', () => {
    expect(changePostcode(lookedUpValues, 'OX2', JOB_VALUES)).toMatchObject({ town: '', coordinates: null });
  });

  test('keeps everything when only case or surrounding spaces differ', () => {
    expect(changePostcode(lookedUpValues, 'ox1 ', JOB_VALUES)).toEqual({ postcode: 'ox1 ' });
  });

  test("restores the job's town and coordinates with its postcode", () => {
    expect({ ...lookedUpValues, ...changePostcode(lookedUpValues, 'E15', JOB_VALUES) }).toEqual(JOB_VALUES);
  });
});
