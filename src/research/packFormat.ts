// The pack file: papers as verbatim sentences, and everything that a search of them needs.
import type { AsPlainObject } from 'minisearch';
import { z } from 'zod';

export const PACK_FORMAT = 'topside-research-pack';

/** Increment when this schema, the stop words, the stemmer or the scale of scores changes. */
export const PACK_FORMAT_VERSION = 1;

/** Search terms separated by spaces, which parse much faster than an array. */
const joinedTermsSchema = z.string();

export interface PackSentence {
  text: string;
  /** Separated by spaces. */
  terms: string;
  startsListItem?: true;
}

/** A predicate, because a zod object for each sentence adds a third to the time to open a pack. */
const passageSchema = z.custom<PackSentence[]>(
  (sentences) =>
    Array.isArray(sentences) &&
    sentences.length > 0 &&
    sentences.every(
      (sentence) => typeof sentence?.text === 'string' && typeof sentence.terms === 'string',
    ),
);

const sectionSchema = z.object({
  /** Outermost first. */
  headings: z.array(z.string()),
  /** The terms of the innermost heading. */
  headingTerms: joinedTermsSchema,
  /** The terms of all the headings. */
  headingPathTerms: joinedTermsSchema,
  /** A passage is a paragraph together with the list that follows it. */
  passages: z.array(passageSchema),
});

const referenceSchema = z.object({
  id: z.string(),
  title: z.string(),
  authors: z.array(z.string()),
  journal: z.string().nullable(),
  year: z.int().nullable(),
  doi: z.string().nullable(),
  pmcid: z.string().nullable(),
  licence: z.string(),
});

const paperSchema = z.object({
  reference: referenceSchema,
  /** The terms of the title, and those that recur throughout the paper. */
  themeTerms: joinedTermsSchema,
  sections: z.array(sectionSchema),
});

export const packHeaderSchema = z.object({
  format: z.literal(PACK_FORMAT),
  formatVersion: z.int(),
});

export const packSchema = packHeaderSchema.extend({
  version: z.string().min(1),
  /** A question is refused if its best sentence scores less than this. */
  threshold: z.number(),
  topics: z.array(z.string()),
  exampleQuestions: z.array(z.string()),
  synonymGroups: z.array(z.array(z.string()).min(2)),
  /** For spelling correction: the pack's words, most frequent first and separated by spaces. */
  wordsByInitial: z.record(z.string(), z.string()),
  /** Every term, grouped by the number of passages that contain it. */
  termsByPassageCount: z.record(z.string(), joinedTermsSchema),
  papers: z.array(paperSchema).min(1),
  /** MiniSearch validates this as it loads it. */
  searchIndex: z.custom<AsPlainObject>(),
});

export type Pack = z.infer<typeof packSchema>;
export type PackPaper = z.infer<typeof paperSchema>;
export type PackSection = z.infer<typeof sectionSchema>;
export type PaperReference = z.infer<typeof referenceSchema>;
