import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from "axios";

import { ApiError, isErrorResponse } from "./ApiError";
import { setServerReachable } from "./connectionStore";
import type { ApiPath, ApiRequest, ApiResponse, HttpMethod } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;
/** A proxy returns these without a coded body when it cannot reach the server. */
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

interface Authorization {
  token: string;
  /** Aborts the requests that carry `token`. */
  signal?: AbortSignal;
  onUnauthorized?: () => void;
}

interface TransportOptions {
  timeoutMs?: number;
  /** Replaces the current session's authorization, for a request that outlives the session. */
  authorization?: Authorization;
}

interface UntypedRequest extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

/** The options argument is optional unless the endpoint has a required value. */
type OptionsArgument<Request> = object extends Request
  ? [options?: Request & TransportOptions]
  : [options: Request & TransportOptions];

export const httpClient = axios.create({
  validateStatus: () => true,
  paramsSerializer: { indexes: null },
});

let sessionAuthorization: Authorization | undefined;

export function setServerUrl(serverUrl: string): void {
  httpClient.defaults.baseURL = serverUrl;
}

/** Sends `token` with every request. The returned function stops that and aborts pending requests. */
export function authorizeRequests(
  token: string,
  onUnauthorized: () => void,
): () => void {
  const abortController = new AbortController();
  sessionAuthorization = {
    token,
    signal: abortController.signal,
    onUnauthorized,
  };
  return () => {
    sessionAuthorization = undefined;
    abortController.abort();
  };
}

/** Resolves with the response body, or rejects with an `ApiError`. */
export function requestApi<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
>(
  method: Method,
  pathTemplate: Path,
  ...[options]: OptionsArgument<ApiRequest<Method, Path>>
): Promise<ApiResponse<Method, Path>> {
  const request = (options ?? {}) as UntypedRequest;
  return sendAuthorizedRequest(
    {
      method,
      url: expandPathTemplate(pathTemplate, request.path),
      params: request.query,
      data: request.body,
      timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
    },
    request.authorization,
  );
}

export async function sendAuthorizedRequest<Data>(
  config: AxiosRequestConfig & { signal?: AbortSignal },
  authorization = sessionAuthorization,
): Promise<Data> {
  const signals = [config.signal, authorization?.signal].filter(
    (signal) => signal !== undefined,
  );
  const response = await sendRequest({
    ...config,
    headers: authorization && {
      Authorization: `Bearer ${authorization.token}`,
    },
    signal: signals.length > 1 ? AbortSignal.any(signals) : signals[0],
  });

  if (response.status < 400) {
    setServerReachable(true);
    return response.data as Data;
  }
  const error = parseErrorResponse(response);
  setServerReachable(error.code !== "offline");
  if (response.status === 401) {
    authorization?.onUnauthorized?.();
  }
  throw error;
}

async function sendRequest(
  config: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
  try {
    return await httpClient.request(config);
  } catch (error) {
    if (isCancel(error)) {
      throw new ApiError(
        "canceled",
        `Request to url=${config.url} was aborted`,
      );
    }
    if (isAxiosError(error)) {
      setServerReachable(false);
      throw new ApiError(
        "offline",
        `No response from url=${config.url}: ${error.message}`,
      );
    }
    throw error;
  }
}

function expandPathTemplate(
  pathTemplate: string,
  values: UntypedRequest["path"] = {},
): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

function parseErrorResponse({
  data,
  status,
}: AxiosResponse<unknown>): ApiError {
  if (isErrorResponse(data)) {
    const { code, message, ...details } = data.error;
    return new ApiError(code, message, { ...details, status });
  }
  const code = GATEWAY_ERROR_STATUSES.includes(status)
    ? "offline"
    : "internal_error";
  return new ApiError(
    code,
    `Response with status=${status} has no error code`,
    { status },
  );
}
