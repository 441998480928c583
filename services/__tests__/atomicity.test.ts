import isEqual from 'lodash/isEqual';

import { buildAttachment, buildBusiness, buildContact, buildLineItem, buildOrder, BUSINESS_ID } from '@/test/builders';
import { openNodeSqlConnection } from '@/test/database/openNodeSqlConnection';
import { createFaultInjector, type FaultMode } from '@/test/installation/createFaultInjector';
import {
  createInstallation,
  deleteInstallations,
  type Installation,
  openInstallation,
} from '@/test/installation/createInstallation';
import { createPopulatedInstallation, SIGNED_ORDER } from '@/test/installation/createPopulatedInstallation';
import { readState } from '@/test/installation/installationState';
import { restoreFile } from '@/test/installation/restoreFile';

import { createBackup } from '../backup/createBackup';
import { deleteBusiness } from '../business/deleteBusiness';
import { storeSignature } from '../files/signatureFiles';
import { deleteUnusedFiles } from '../files/unusedFiles';
import { deleteOrder } from '../orders/deleteOrder';
import { duplicateOrder } from '../orders/duplicateOrder';
import { saveOrder } from '../orders/saveOrder';

type Operation = (installation: Installation) => Promise<unknown>;

const SIGNATURE_DATA_URI = 'data:image/png;base64,c2lnbmF0dXJl';
const NEW_ORDER = buildOrder({ number: 'PO-0042' });
const EDITED_ORDER = { ...SIGNED_ORDER, lineItems: [SIGNED_ORDER.lineItems[0], buildLineItem()], attachments: [] };

let backupUri: string;

const OPERATIONS: Record<string, Operation> = {
  'saving a new order': async (installation) =>
    saveOrder(installation, { ...NEW_ORDER, signatureUri: await storeSignature(installation, SIGNATURE_DATA_URI) }),
  'saving an edited order': async (installation) =>
    saveOrder(installation, { ...EDITED_ORDER, signatureUri: await storeSignature(installation, SIGNATURE_DATA_URI) }),
  'duplicating an order': (installation) => duplicateOrder(installation, SIGNED_ORDER.id),
  'deleting an order': (installation) => deleteOrder(installation, SIGNED_ORDER.id),
  'deleting a business': (installation) => deleteBusiness(installation, BUSINESS_ID),
  'restoring a backup': (installation) => restoreFile(installation, backupUri),
};

beforeAll(async () => {
  const source = await createInstallation({
    businesses: [buildBusiness({ name: 'Fern Bakery', logoUri: 'logos/cafe.png' })],
    contacts: [buildContact({ name: 'Millstone Flour' })],
    orders: [buildOrder({ attachments: [buildAttachment()] })],
  });
  // The same URI as the logo that it replaces, with another content.
  await source.fileStore.writeBytes(source.fileStore.getDocumentUri('logos/cafe.png'), Buffer.from('bakery'));
  backupUri = (await createBackup(source)).file.uri;
});

afterAll(deleteInstallations);

/** Runs `operation` with one fault, and reads the state that the next start finds on a new connection. */
async function runWithFault(operation: Operation, mode: FaultMode, faultIndex: number) {
  const injector = createFaultInjector(mode);
  const installation = await createPopulatedInstallation(async (path) =>
    injector.wrap(await openNodeSqlConnection(path)),
  );
  const fileStore = injector.wrap(installation.fileStore);

  const run = await injector.runWithFault(() => operation({ ...installation, fileStore }), faultIndex);

  const restartedInstallation = await openInstallation(installation.directory);
  await deleteUnusedFiles(restartedInstallation);
  return { ...run, state: await readState(restartedInstallation) };
}

/** Injects a fault at each SQL statement and each file operation in turn. */
async function listOutcomes(operation: Operation, mode: FaultMode) {
  const stateBefore = await readState(await createPopulatedInstallation());
  const { state: stateAfter, callCount } = await runWithFault(operation, mode, Infinity);
  const knownStates = Object.entries({ 'state before': stateBefore, 'state after': stateAfter });
  const outcomes = new Set<string>();

  // The last index is past the last call, so that run has no fault.
  for (let faultIndex = 0; faultIndex <= callCount; faultIndex += 1) {
    const { state, isFulfilled } = await runWithFault(operation, mode, faultIndex);
    const stateName = knownStates.find(([, knownState]) => isEqual(knownState, state))?.[0];
    outcomes.add(`${isFulfilled ? 'resolved' : 'rejected'}: ${stateName ?? `mixture at faultIndex=${faultIndex}`}`);
  }
  return [...outcomes].sort();
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  it.each<FaultMode>(['error', 'crash'])('is all or nothing, with an injected %s at any call', async (mode) => {
    expect(await listOutcomes(operation, mode)).toEqual(['rejected: state before', 'resolved: state after']);
  });
});
