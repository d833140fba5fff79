const UTF8_SEQUENCE_PATTERN =
  /%[0-7][\da-f]|%[cd][\da-f]%[89ab][\da-f]|%e[\da-f](?:%[89ab][\da-f]){2}|%f[0-4](?:%[89ab][\da-f]){3}/gi;

function tryDecode(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/** Decodes percent escapes once. Malformed escapes and non-UTF-8 bytes stay as written. */
export function decodePercentEscapes(text: string): string {
  return (
    tryDecode(text) ??
    text.replace(UTF8_SEQUENCE_PATTERN, (sequence) => tryDecode(sequence) ?? sequence)
  );
}

export function encodeWhitespace(text: string): string {
  return text.replace(/\s/g, (character) => encodeURIComponent(character));
}
