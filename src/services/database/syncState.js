import { getValue, setValue } from './keyValues';

const INITIAL_SYNC_STATE = { cursor: null, epoch: null, clockOffsetMs: 0, hasCompletedPull: false };
export const EMPTY_ORGANIZATION_DATA = { organization: null, fieldDefinitions: [], priceListItems: [] };

export async function getSyncState(connection) {
  return (await getValue(connection, 'syncState')) ?? INITIAL_SYNC_STATE;
}

export function saveSyncState(connection, syncState) {
  return setValue(connection, 'syncState', syncState);
}

export async function getOrganizationData(connection) {
  return (await getValue(connection, 'organizationData')) ?? EMPTY_ORGANIZATION_DATA;
}

export function saveOrganizationData(connection, { organization, fieldDefinitions = [], priceListItems = [] }) {
  return setValue(connection, 'organizationData', { organization, fieldDefinitions, priceListItems });
}

async function getDocumentSequences(connection) {
  return (await getValue(connection, 'documentSequences')) ?? { quote: 0, invoice: 0 };
}

/** Continues from the server's sequences where they are higher, as after a reinstall or on a second phone. */
export async function raiseDocumentSequences(connection, serverSequences) {
  const { quote, invoice } = await getDocumentSequences(connection);
  if (serverSequences.quote <= quote && serverSequences.invoice <= invoice) return;
  await setValue(connection, 'documentSequences', {
    quote: Math.max(quote, serverSequences.quote),
    invoice: Math.max(invoice, serverSequences.invoice),
  });
}

export async function incrementDocumentSequence(connection, kind) {
  const sequences = await getDocumentSequences(connection);
  const sequence = sequences[kind] + 1;
  await setValue(connection, 'documentSequences', { ...sequences, [kind]: sequence });
  return sequence;
}
