// The API client. It knows nothing of the store, so the two cannot import each other.
import { RENEWED_TOKEN_HEADER } from '@mistake-journal/shared';
import axios, { type AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

const TIMEOUT_MS = 20_000;

/** A failed call. With no status, the server was not reached. */
export class ApiProblem extends Error {
  constructor(
    message: string,
    readonly status?: number,
    readonly code?: string,
  ) {
    super(message);
  }
}

type ErrorBody = { error?: { code?: string; message?: string } };

/** A call that asked for an image gets its refusal as bytes too. */
function bodyOf({ data, config, headers }: AxiosResponse): ErrorBody | undefined {
  const isJsonInBytes =
    config.responseType === 'arraybuffer' && String(headers['content-type']).includes('json');
  return isJsonInBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** For an answer without the server's own words, which as a rule is a proxy's. */
function describeStatus(status: number): string {
  if (status === 413) {
    return 'It is larger than the server accepts. Whoever runs the server can raise that limit.';
  }
  if (status === 408 || status === 429) return 'The server is busy. Try again in a moment.';
  if (status >= 500) return 'The server is down or restarting. Try again in a moment.';
  if (status === 404) return 'No Mistake Journal server answers at this address.';
  return 'Something between this device and the server turned the request away.';
}

function problemOf({ response }: AxiosError): ApiProblem {
  if (!response) return new ApiProblem('The server cannot be reached.');
  const { code, message } = bodyOf(response)?.error ?? {};
  return new ApiProblem(message ?? describeStatus(response.status), response.status, code);
}

/** Answers can arrive late, so each callback is told which token the call was made with. */
export interface Credentials {
  token(): Promise<string | null>;
  onRenewed?(used: string, renewed: string): void;
  onRefused?(used: string | null, problem: ApiProblem): void;
}

const BEARER = 'Bearer ';
const tokenOf = ({ config }: AxiosResponse): string =>
  String(config.headers.getAuthorization()).slice(BEARER.length);

export function createApiClient(serverUrl?: string, credentials?: Credentials): AxiosInstance {
  const client = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });
  client.interceptors.request.use(async (request) => {
    if (!credentials) return request;
    const token = await credentials.token();
    if (token === null) {
      const problem = new ApiProblem('Sign in to continue.', 401, 'unauthorized');
      credentials.onRefused?.(null, problem);
      throw problem;
    }
    request.headers.setAuthorization(BEARER + token);
    return request;
  });
  client.interceptors.response.use(
    (response) => {
      const renewed = response.headers[RENEWED_TOKEN_HEADER];
      if (renewed) credentials?.onRenewed?.(tokenOf(response), renewed);
      return response;
    },
    (error: unknown) => {
      if (!axios.isAxiosError(error)) throw error;
      const problem = problemOf(error);
      if (error.response?.status === 401)
        credentials?.onRefused?.(tokenOf(error.response), problem);
      throw problem;
    },
  );
  return client;
}
