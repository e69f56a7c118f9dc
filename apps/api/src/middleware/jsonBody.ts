// Reads a JSON body. Routes put it after `requireSession`, so strangers cannot send large ones.
import express, { type RequestHandler } from 'express';

const SMALL_BODY_BYTES = 64 * 1024;

export const jsonBody = (limit: number = SMALL_BODY_BYTES): RequestHandler =>
  express.json({ limit });
