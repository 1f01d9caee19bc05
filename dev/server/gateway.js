import cors from 'cors';
import express from 'express';

/** Adds CORS to `app`, because in development Metro serves the web app from another origin. */
export function createDevGateway(app, appUrl) {
  const exposedHeaders = ['Content-Disposition', 'ETag', 'X-Server-Time'];
  return express().use(cors({ origin: appUrl, exposedHeaders, maxAge: 600 }), app);
}
