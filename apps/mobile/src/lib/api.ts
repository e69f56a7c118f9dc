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

function problemOf({ response }: AxiosError): ApiProblem {
  if (!response) return new ApiProblem('The server cannot be reached.');
  const { code, message } = bodyOf(response)?.error ?? {};
  return new ApiProblem(
    message ?? `The server answered ${response.status}.`,
    response.status,
    code,
  );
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

export function createApiClient(serverUrl: string, credentials?: Credentials): AxiosInstance {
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
