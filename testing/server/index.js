export { createApiSession } from '../../dev/stack/apiSession';
export { createCompany, TEST_TIME_ZONE } from './company';
export { startTestServer } from './testServer';
