import { AxiosError, type AxiosAdapter } from "axios";

import type { TransferRequest, TransferResponse } from "../services/Files";
import { httpClient, sendAuthorizedRequest } from "./client";

export type TransferOptions = Partial<
  Pick<TransferRequest, "signal" | "onProgress">
>;

/**
 * Runs `transfer`, which streams a file outside JavaScript, as the transport of an API request.
 * It thereby has the same authorization, cancellation and errors as any other request.
 */
export function transferFile<Data>(
  path: string,
  transfer: (request: TransferRequest) => Promise<TransferResponse>,
  { signal, onProgress }: TransferOptions = {},
): Promise<Data> {
  const adapter: AxiosAdapter = async (config) => {
    try {
      const { status, data } = await transfer({
        url: httpClient.getUri(config),
        headers: { Authorization: String(config.headers.Authorization) },
        signal: config.signal as AbortSignal,
        onProgress: (progress) => onProgress?.(progress),
      });
      return { status, data, config, statusText: "", headers: {} };
    } catch (error) {
      throw new AxiosError(String(error), AxiosError.ERR_NETWORK);
    }
  };
  return sendAuthorizedRequest({ url: path, adapter, signal });
}
