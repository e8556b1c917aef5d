import { consoleTransport, logger as loggerFactory } from 'react-native-logs';

/** Log messages, never whole errors: an HTTP error holds the request's tokens and the customer's details. */
export const logger = loggerFactory.createLogger({ severity: 'info', transport: consoleTransport });
