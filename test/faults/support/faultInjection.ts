import fs from 'node:fs';
import { openLedger } from '../../../src/ledger/storage/openLedger';

// These leave an empty output file when they fail, as they do on a full disk.
const OUTPUT_ARGUMENT_INDEXES = { writeText: 0, copyFile: 1, createZip: 1 };
const ASYNC_DOCUMENT_METHODS = ['pickDocument', 'saveDocument'];

/**
 * Wraps every SQL, file, archive and document call of `ports`. After `failCall(n)` the nth call
 * rejects. With `isCrash` it has no effect and all later calls reject too, so no clean-up runs.
 */
export function injectFaults(ports) {
  let fault = null;
  let callCount = 0;

  function wrapMethods(port, methodNames = Object.keys(port)) {
    const wrappedPort = { ...port };
    for (const name of methodNames.filter((key) => typeof port[key] === 'function')) {
      wrappedPort[name] = async (...args) => {
        if (!fault) return port[name](...args);
        callCount += 1;
        const { callNumber, isCrash } = fault;
        const shouldFail = isCrash ? callCount >= callNumber : callCount === callNumber;
        if (!shouldFail) return port[name](...args);
        if (!isCrash && name in OUTPUT_ARGUMENT_INDEXES)
          fs.writeFileSync(args[OUTPUT_ARGUMENT_INDEXES[name]], '');
        throw new Error(`ENOSPC: injected fault: method=${name} callNumber=${callCount}`);
      };
    }
    return wrappedPort;
  }

  const openClient = async (path) =>
    wrapMethods(await ports.database.openClient(path), ['execute', 'executeRaw']);
  return {
    ports: {
      ...ports,
      database: wrapMethods({ openClient }),
      files: wrapMethods(ports.files),
      archives: wrapMethods(ports.archives),
      documents: wrapMethods(ports.documents, ASYNC_DOCUMENT_METHODS),
    },
    failCall(callNumber, { isCrash }) {
      fault = { callNumber, isCrash };
    },
    /** Returns whether the fault was reached. */
    clearFault() {
      const wasReached = callCount >= fault.callNumber;
      fault = null;
      return wasReached;
    },
  };
}

/** Launches on the same files with a crash at the 1st, 2nd, … call, until a launch completes. */
export async function crashLaunchAtEachCall(ports, migrations) {
  for (let callNumber = 1; ; callNumber += 1) {
    const injection = injectFaults(ports);
    injection.failCall(callNumber, { isCrash: true });
    try {
      const ledger = await openLedger(injection.ports, migrations);
      return await ledger.close();
    } catch (error) {
      if (!injection.clearFault()) throw error;
    }
  }
}
