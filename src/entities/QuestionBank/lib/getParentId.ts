/** Maps a question id to its section, a section id to its chapter, and a chapter id to its book. */
export function getParentId(id: string): string {
  return id.slice(0, id.lastIndexOf('-'));
}
