import * as v from 'valibot';

import { isDecoderName } from '../../src/lib/engine/decoders';

/** `amazon.{com,de}` gives `amazon.com` and `amazon.de`. */
function expandBraces(host: string): string[] {
  const match = /\{([^{}]*)\}/.exec(host);
  if (!match) return [host];
  return (match[1] ?? '').split(',').flatMap((part) => expandBraces(host.replace(match[0], part)));
}

const WordListSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(/\s+/).filter((word) => word !== '')),
);

const HostListSchema = v.pipe(
  WordListSchema,
  v.transform((hosts) => hosts.flatMap(expandBraces)),
  v.array(v.pipe(v.string(), v.regex(/^[a-z\d-]+(?:\.[a-z\d-]+)+$/, 'expected a hostname'))),
);

const ExclusionSchema = v.strictObject({
  hosts: v.optional(HostListSchema),
  path: v.optional(v.string()),
});

/** One entry of a catalog source file. docs/catalog.md describes each field. */
export const EntrySchema = v.strictObject({
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(60)),
  hosts: v.optional(HostListSchema),
  subdomains: v.optional(v.boolean()),
  path: v.optional(v.pipe(v.string(), v.startsWith('/'))),
  except: v.optional(v.array(ExclusionSchema)),
  strip: v.optional(WordListSchema),
  keep: v.optional(WordListSchema),
  anonymous: v.optional(v.literal(true)),
  rewrite: v.optional(v.pipe(v.string(), v.startsWith('/'))),
  unwrap: v.optional(WordListSchema),
  target: v.optional(v.string()),
  decode: v.optional(
    v.pipe(WordListSchema, v.everyItem(isDecoderName, 'expected names of known decoders')),
  ),
  follow: v.optional(v.literal(true)),
  example: v.optional(v.string()),
});

export type Entry = v.InferOutput<typeof EntrySchema>;
