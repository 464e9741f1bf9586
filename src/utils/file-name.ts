/** File systems take 255 bytes, and a letter may need four. */
const LONGEST_NAME = 60;

/** A name that someone else chose, made safe as one step of a path. It keeps its extension. */
export function safeFileName(name: string): string {
  const letters = [...name.normalize().replace(/[^\p{L}\p{N} ().,_-]/gu, '_')];
  return (
    letters
      .slice(-LONGEST_NAME)
      .join('')
      .replace(/^[. ]+/, '') || 'file'
  );
}
