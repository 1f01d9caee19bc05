import cors from 'cors';
import express from 'express';

/** Adds CORS to `handlers`, because in development Metro serves the web app from another origin. */
export function createDevGateway(handlers, appUrl) {
  const exposedHeaders = ['Content-Disposition', 'ETag', 'X-Server-Time'];
  return express().use(cors({ origin: appUrl, exposedHeaders, maxAge: 600 }), handlers);
}
