/** A fault in what the operator gave us, with a message that says how to mend it. */
export class RegionError extends Error {}

export function unreadable(path: string, cause: unknown): RegionError {
  const reasons: Record<string, string> = {
    ENOENT: 'does not exist',
    EISDIR: 'is a folder, not a file',
  };
  const { code = 'unknown error' } = cause as NodeJS.ErrnoException;
  return new RegionError(`${path} ${reasons[code] ?? `cannot be read (${code})`}.`, { cause });
}
