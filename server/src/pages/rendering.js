import path from 'node:path';
import { Eta } from 'eta';
import express from 'express';

// Eta escapes every `<%= %>` value.
const eta = new Eta({
  views: path.join(import.meta.dirname, 'templates'),
  autoTrim: false,
  cache: true,
});

export const servePageAssets = express.static(
  path.join(import.meta.dirname, 'assets'),
  { maxAge: '1d' },
);

/** Returns the result of a route whose content type is HTML. */
export function renderPage(templateName, data) {
  return { body: eta.render(templateName, data).trim() };
}
