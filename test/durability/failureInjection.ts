const PORT_NAMES = ['databases', 'files', 'photoPicker', 'filePicker', 'pdf', 'share', 'zip'];
const TEST_ONLY_METHODS = ['readBytes', 'writeBytes', 'listAllFiles', 'closeAll'];

/** For each operation that can leave a partial file when it fails, the path of that file. */
const PARTIAL_PATH_GETTERS = {
  writeText: path => path,
  copyFile: (_sourcePath, targetPath) => targetPath,
  createZip: ({ targetPath }) => targetPath,
  renderPdf: ({ targetPath }) => targetPath,
  extractZip: ({ targetDirectory }) => `${targetDirectory}/partial.json`,
};

export const PARTIAL_CONTENT = 'partial content';

interface Failure {
  /** Counts SQL statements and port calls, from 0. */
  operationIndex: number;
  /** Every later operation fails too, as when the disk is gone or the process is killed. */
  isPersistent: boolean;
}

export const NO_FAILURE: Failure = { operationIndex: Infinity, isPersistent: false };

/** Wraps the ports of `platform` in place, and every connection that they open afterwards. */
export function installFailureInjection(platform) {
  let failure = NO_FAILURE;
  let operations = [];
  const connectionsByName = new Map();

  function wrapMethods(port) {
    for (const [name, method] of Object.entries(port)) {
      if (typeof method !== 'function' || TEST_ONLY_METHODS.includes(name)) continue;
      port[name] = async (...args) => {
        const index = operations.push(name === 'execute' ? args[0].slice(0, 60) : name) - 1;
        const { operationIndex, isPersistent } = failure;
        if (index === operationIndex || (isPersistent && index > operationIndex)) {
          const partialPath = PARTIAL_PATH_GETTERS[name]?.(...args);
          if (partialPath) platform.files.writeBytes(partialPath, Buffer.from(PARTIAL_CONTENT));
          throw new Error(`Injected failure in ${operations[index]}`);
        }
        return method(...args);
      };
    }
    return port;
  }

  const { openDatabase } = platform.databases;
  platform.databases.openDatabase = async name => {
    connectionsByName.set(name, wrapMethods(await openDatabase(name)));
    return connectionsByName.get(name);
  };
  PORT_NAMES.forEach(name => wrapMethods(platform[name]));

  return {
    connectionsByName,
    /** Returns the operations that `action` attempted, and its error if it rejected. */
    async runWithFailure(injectedFailure: Failure, action) {
      failure = injectedFailure;
      operations = [];
      const error = await action().then(
        () => null,
        rejection => rejection,
      );
      failure = NO_FAILURE;
      return { error, operations: [...operations] };
    },
  };
}
