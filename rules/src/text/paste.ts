const LINE_END = /\r\n|[\r\u2028\u2029\v]/g;
const INVISIBLE = /[\u200B\uFEFF]/g;
const LIST_MARKER = /^(?:\d{1,3}(?:[.)]\s+|\t)|[-–*•]\s+)/;

export function cleanName(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
}

export function cleanText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE, '').replace(LINE_END, '\n').trim();
}

/** Names with one key would look like one person to an audience. */
export function nameKey(name: string): string {
  return cleanName(name).toLowerCase();
}

/**
 * The names in a pasted list, each once. Commas and semicolons separate names only when the list is
 * a single line, so "Tyler, the Poet" survives on a line of its own.
 */
export function splitNames(text: string): string[] {
  const lines = cleanText(text).split('\n');
  const names = new Map<string, string>();
  for (const item of lines.length > 1 ? lines : lines.join('').split(/[,;\t]/)) {
    const bare = cleanName(item.trim().replace(LIST_MARKER, '')).replace(/^[,; ]+|[,; ]+$/g, '');
    const name = cleanName(bare.replace(/^"([^"]*)"$/, '$1'));
    if (name && !names.has(nameKey(name))) names.set(nameKey(name), name);
  }
  return [...names.values()];
}

/** The stanzas of a pasted poem: it is split at blank lines. */
export function splitSections(text: string): string[] {
  return cleanText(text)
    .split('\n')
    .map(cleanName)
    .join('\n')
    .split(/\n{2,}/)
    .filter(Boolean);
}
