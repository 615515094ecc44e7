import {CanceledError, type GenericAbortSignal} from 'axios';
import type {FetchBlobResponse, StatefulPromise} from 'react-native-blob-util';

/** Runs a blob-util request that `signal` cancels. A cancellation satisfies axios' `isCancel`. */
export async function awaitTransfer(
  startTransfer: () => StatefulPromise<FetchBlobResponse>,
  signal: GenericAbortSignal | undefined,
): Promise<FetchBlobResponse> {
  if (signal?.aborted) {
    throw new CanceledError();
  }
  const transfer = startTransfer();
  const cancelTransfer = () => transfer.cancel();
  signal?.addEventListener?.('abort', cancelTransfer);
  try {
    return await transfer;
  } catch (error) {
    throw signal?.aborted ? new CanceledError() : error;
  } finally {
    signal?.removeEventListener?.('abort', cancelTransfer);
  }
}
