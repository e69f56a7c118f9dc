// The API client. It knows nothing of the store, so the two cannot import each other.
import axios, { type AxiosError, type AxiosInstance } from 'axios';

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

function problemOf({ response }: AxiosError<ErrorBody>): ApiProblem {
  if (!response) return new ApiProblem('The server cannot be reached.');
  const { code, message } = response.data?.error ?? {};
  return new ApiProblem(
    message ?? `The server answered ${response.status}.`,
    response.status,
    code,
  );
}

export interface Credentials {
  token(): Promise<string | null>;
  onRefused(problem: ApiProblem): void;
}

export function createApiClient(serverUrl: string, credentials?: Credentials): AxiosInstance {
  const client = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });
  client.interceptors.request.use(async (request) => {
    const token = await credentials?.token();
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });
  client.interceptors.response.use(undefined, (error: AxiosError<ErrorBody>) => {
    const problem = problemOf(error);
    if (problem.status === 401) credentials?.onRefused(problem);
    throw problem;
  });
  return client;
}
