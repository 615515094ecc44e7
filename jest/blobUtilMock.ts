/**
 * A stand-in for react-native-blob-util with the strictest behaviour of its iOS and Android
 * sources: plain paths only, no overwriting, and a response body that is stored whatever its status.
 */
export const files = new Map<string, string>();
const directories = new Set<string>();

interface Transfer {
  url: string;
  headers?: Record<string, string>;
  body?: string;
  reportProgress: (bytes: number, totalBytes: number) => void;
  respond: (status: number, body: string) => void;
  interrupt: () => void;
}

let handleTransfer: (transfer: Transfer) => void;

/** Sets what the network does with each later request. */
export function setTransferHandler(handler: typeof handleTransfer) {
  handleTransfer = handler;
}

export function resetFileSystem() {
  files.clear();
  directories.clear();
  fs.dirs.DocumentDir = '/container-1/Documents';
}

function readFile(path: string) {
  const content = files.get(path);
  if (content === undefined) {
    throw new Error(`No file at ${path}`);
  }
  return content;
}

const fs = {
  dirs: {DocumentDir: '', CacheDir: '/cache'},
  exists: async (path: string) => files.has(path) || directories.has(path),
  async mkdir(path: string) {
    if (directories.has(path)) {
      throw Object.assign(new Error(`${path} already exists`), {
        code: 'EEXIST',
      });
    }
    path
      .split('/')
      .forEach((_, index, segments) =>
        directories.add(segments.slice(0, index + 1).join('/')),
      );
  },
  async cp(source: string, destination: string) {
    if (
      files.has(destination) ||
      !directories.has(destination.replace(/\/[^/]*$/, ''))
    ) {
      throw new Error(`Cannot create ${destination}`);
    }
    files.set(destination, readFile(source));
  },
  async mv(source: string, destination: string) {
    await fs.cp(source, destination);
    files.delete(source);
  },
  async writeFile(path: string, text: string) {
    files.set(path, text);
  },
  readFile: async (path: string) => readFile(path),
  async appendFile(path: string, data: string, encoding: string) {
    files.set(
      path,
      readFile(path) + (encoding === 'uri' ? readFile(data) : data),
    );
  },
  async unlink(path: string) {
    [...files.keys()]
      .filter(key => key === path || key.startsWith(`${path}/`))
      .forEach(key => files.delete(key));
  },
};

function startTransfer(
  outputPath: string | undefined,
  url: string,
  headers?: Record<string, string>,
  bodyPath?: string,
) {
  let progressListener: Transfer['reportProgress'] = () => {};
  let rejectTransfer: (error: Error) => void;
  const storeOutput = (text: string) =>
    outputPath && files.set(outputPath, text);
  const promise = new Promise((resolve, reject) => {
    rejectTransfer = reject;
    storeOutput('partial');
    const transfer: Transfer = {
      url,
      headers,
      body: bodyPath && readFile(bodyPath),
      reportProgress: (bytes, totalBytes) =>
        progressListener(bytes, totalBytes),
      respond(status, body) {
        storeOutput(body);
        resolve({info: () => ({status, headers: {}}), text: () => body});
      },
      interrupt: () => reject(new Error('Download interrupted.')),
    };
    Promise.resolve(transfer).then(handleTransfer);
  });
  const setProgressListener = (listener: typeof progressListener) => {
    progressListener = listener;
    return promise;
  };
  return Object.assign(promise, {
    progress: setProgressListener,
    uploadProgress: setProgressListener,
    cancel: () => rejectTransfer(new Error('canceled')),
  });
}

export default {
  fs,
  wrap: (path: string) => path,
  config: ({path}: {path?: string}) => ({
    fetch: (
      _method: string,
      url: string,
      headers?: Record<string, string>,
      bodyPath?: string,
    ) => startTransfer(path, url, headers, bodyPath),
  }),
};
