const FAULT_METHODS = {
  blockReads: ['getAll', 'getFirst'],
  failReads: ['getAll', 'getFirst'],
  failWrites: ['runTransaction'],
};

/** Applies blockReads, failReads or failWrites to `database`. Returns the function that ends it. */
export function injectDatabaseFault(database, fault) {
  const originalMethods = { ...database };
  let unblockCalls;
  const unblocked = new Promise((resolve) => {
    unblockCalls = resolve;
  });

  for (const method of FAULT_METHODS[fault]) {
    database[method] = async (...parameters) => {
      if (fault !== 'blockReads') throw new Error(`Injected fault=${fault}: disk I/O error`);
      await unblocked;
      return originalMethods[method](...parameters);
    };
  }

  return function removeFault() {
    Object.assign(database, originalMethods);
    unblockCalls();
  };
}
