import { createNetworkError, createTestDevice } from './backupDevices';
import { createTestConnection, createTestDatabase } from './database';
import { createMemoryFileStorage } from '../fakes/fileStorage';

/** The steps at which each fault can start. */
export const FAULT_STEP_KINDS = {
  droppedRequest: ['request'],
  lostResponse: ['response'],
  duplicateRequest: ['request'],
  delayedRequest: ['request'],
  fullDisk: ['write', 'commit'],
  // A kill at any other step leaves the same state as a kill at the next of these.
  kill: ['request', 'response', 'commit'],
};

function classifySql(sql) {
  if (sql === 'COMMIT') return 'commit';
  return /^\s*(SELECT|ROLLBACK)/.test(sql) ? 'read' : 'write';
}

function wrapMethods(target, methodNames, beforeCall) {
  const wrappers = methodNames.map((methodName) => [
    methodName,
    async (...parameters) => {
      beforeCall(methodName, ...parameters);
      return target[methodName](...parameters);
    },
  ]);
  return { ...target, ...Object.fromEntries(wrappers) };
}

/**
 * Returns a test device on which each SQL statement, file access, request and response is a step.
 * Its `runWithFault({name, stepIndex}, operation)` resolves to the number of eligible steps.
 */
export async function createFaultyDevice(server) {
  let fault = null;
  let stepCount = 0;
  let deliverDelayedRequest = null;

  /** Returns whether the fault applies. A kill and a full disk also apply to every later step. */
  function takeStep(kind) {
    if (fault?.name === 'kill' && stepCount > fault.stepIndex) return true;
    if (!fault || !FAULT_STEP_KINDS[fault.name].includes(kind)) return false;
    stepCount += 1;
    return fault.name === 'fullDisk'
      ? stepCount > fault.stepIndex
      : stepCount === fault.stepIndex + 1;
  }

  function takeStorageStep(kind) {
    if (takeStep(kind)) throw new Error(`Injected fault=${fault.name}`);
  }

  const rawConnection = createTestConnection();
  const connection = wrapMethods(rawConnection, Object.keys(rawConnection), (_, sql) =>
    takeStorageStep(classifySql(sql)),
  );
  const fileStorage = wrapMethods(
    createMemoryFileStorage(),
    ['hasFile', 'readBytes', 'writeBytes'],
    (methodName) => takeStorageStep(methodName === 'writeBytes' ? 'commit' : 'read'),
  );
  const device = await createTestDevice(server, { connection, fileStorage });

  device.transport.interceptRequest = async (request, deliverRequest) => {
    if (takeStep('request')) {
      if (fault.name === 'delayedRequest') deliverDelayedRequest = deliverRequest;
      if (fault.name !== 'duplicateRequest') throw createNetworkError();
      deliverRequest();
    }
    const response = deliverRequest();
    // A request that timed out reaches the server after the next batch.
    if (request.route === 'POST /backup/items') {
      deliverDelayedRequest?.();
      deliverDelayedRequest = null;
    }
    if (takeStep('response')) throw createNetworkError();
    return response;
  };

  device.runWithFault = async (nextFault, operation) => {
    fault = nextFault;
    stepCount = 0;
    await operation(device).catch((error) => {
      if (error.code !== 'server_unreachable' && !error.message.startsWith('Injected')) throw error;
    });
    fault = null;
    if (nextFault.name === 'kill') {
      // SQLite discards the open transaction, if there is one, when the next process starts.
      await rawConnection.execAsync('ROLLBACK').catch(() => {});
      device.database = await createTestDatabase(connection);
    }
    return stepCount;
  };
  return device;
}
