// Limits for each client address, counted by each API process.
import { rateLimit, type Options, type RateLimitRequestHandler } from 'express-rate-limit';
import { env } from '../config/env';
import { ApiError } from '../utils/ApiError';

const MINUTE = 60_000;

function limiter(message: string, options: Partial<Options>): RateLimitRequestHandler {
  return rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) => next(new ApiError(429, 'rate_limited', message)),
    ...options,
  });
}

export const requestLimit = limiter('Too many requests. Try again in a minute.', {
  windowMs: MINUTE,
  limit: () => env().REQUESTS_PER_MINUTE,
});

export const signInLimit = limiter('Too many failed sign-ins. Try again in 10 minutes.', {
  windowMs: 10 * MINUTE,
  limit: 30,
  skipSuccessfulRequests: true,
  requestWasSuccessful: (_request, response) => response.statusCode !== 401,
});
