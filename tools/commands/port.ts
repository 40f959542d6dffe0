const DEFAULT_PORT = 8080;

export function serverPort(): number {
  const { PORT = String(DEFAULT_PORT) } = process.env;
  if (!/^\d+$/.test(PORT) || Number(PORT) > 65_535)
    throw new Error(`PORT must be a number up to 65535, not "${PORT}"`);
  return Number(PORT);
}
