import { format } from "node:util";

const messages: string[] = [];

/** Records `console.error` and `console.warn` instead of printing them. */
export function recordConsoleMessages() {
  for (const method of ["error", "warn"] as const) {
    console[method] = (...parameters) => messages.push(`console.${method}: ${format(...parameters)}`);
  }
}

/** Returns and clears the recorded messages. A test fails if it ends with any left. */
export function takeConsoleMessages() {
  return messages.splice(0);
}
