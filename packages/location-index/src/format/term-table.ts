import {
  type Column,
  type Columns,
  encodeIntegerLists,
  encodeIntegers,
  type GetColumn,
} from './columns';
import type { SortedKeys } from './ordering';
import { openPackedIntegers } from './packed-integers';
import { MODE_FLAGS, type SearchEntry } from './search-entries';
import { encodeStrings } from './string-columns';

/** The inverted index (term to entries) and forward index (entry to terms). */
export interface TermTable {
  /** Sorted, so the terms with one prefix have consecutive ids. */
  readonly terms: SortedKeys<string>;
  /** Each term's entries in ascending order: bus stops come last. */
  readonly postings: Column;
  readonly postingOffsets: Column;
  /** Each entry's name terms, followed by its locality terms. */
  readonly entryTerms: Column;
  readonly entryTermOffsets: Column;
  readonly entryNameLengths: Column;
  readonly entryFlags: Column;
  readonly entryFirstRows: Column;
  readonly entryRowCounts: Column;
  /** Returns the terms of stations and airports, by term id. */
  getStationTerms(): ReadonlyMap<number, string>;
}

interface TermRecord {
  id: number;
  readonly postings: number[];
}

/** Yields each column, and undefined at other points where it can pause. */
export function* encodeTermTable(
  entries: readonly SearchEntry[]
): Generator<Columns | undefined> {
  const recordsByTerm = new Map<string, TermRecord>();
  function addPosting(term: string, entry: number): TermRecord {
    let record = recordsByTerm.get(term);
    if (!record) {
      record = { id: 0, postings: [] };
      recordsByTerm.set(term, record);
    }
    const { postings } = record;
    if (postings[postings.length - 1] !== entry) postings.push(entry);
    return record;
  }

  const entryRecords: TermRecord[][] = [];
  for (const [entry, { nameTerms, localityTerms }] of entries.entries()) {
    entryRecords.push(
      nameTerms.concat(localityTerms).map((term) => addPosting(term, entry))
    );
    yield;
  }

  const terms = Array.from(recordsByTerm.keys()).sort();
  const records = terms.flatMap((term) => recordsByTerm.get(term) ?? []);
  records.forEach((record, id) => {
    record.id = id;
  });

  yield encodeStrings('terms', terms);
  yield encodeIntegerLists(
    'postings',
    records.map(({ postings }) => postings)
  );
  yield encodeIntegerLists(
    'entryTerms',
    entryRecords.map((list) => list.map(({ id }) => id))
  );
  yield encodeIntegers(
    'entryNameLengths',
    entries.map(({ nameTerms }) => nameTerms.length)
  );
  yield encodeIntegers(
    'entryFlags',
    entries.map(({ flags }) => flags)
  );
  yield encodeIntegers(
    'entryFirstRows',
    entries.map(({ firstRow }) => firstRow)
  );
  yield encodeIntegers(
    'entryRowCounts',
    entries.map(({ rowCount }) => rowCount)
  );
}

export function openTermTable(getColumn: GetColumn): TermTable {
  // Terms are ASCII, so their byte offsets are also string offsets.
  const termText = new TextDecoder().decode(getColumn('terms'));
  const readOffset = openPackedIntegers(getColumn, 'terms.offsets').readValue;
  const postingOffsets = getColumn('postings.offsets');
  const entryTerms = getColumn('entryTerms');
  const entryTermOffsets = getColumn('entryTerms.offsets');
  const entryFlags = getColumn('entryFlags');
  let stationTerms: Map<number, string> | undefined;

  function readTerm(id: number): string {
    return termText.slice(readOffset(id), readOffset(id + 1));
  }

  function readStationTerms(): Map<number, string> {
    const firstBusEntry = entryFlags.findIndex(
      (flags) => flags === MODE_FLAGS.bus
    );
    // Without a bus entry the end is undefined, which selects every term.
    const ids = new Set(
      entryTerms.subarray(0, entryTermOffsets[firstBusEntry])
    );
    return new Map(Array.from(ids, (id) => [id, readTerm(id)]));
  }

  return {
    terms: { length: postingOffsets.length - 1, getKey: readTerm },
    postings: getColumn('postings'),
    postingOffsets,
    entryTerms,
    entryTermOffsets,
    entryNameLengths: getColumn('entryNameLengths'),
    entryFlags,
    entryFirstRows: getColumn('entryFirstRows'),
    entryRowCounts: getColumn('entryRowCounts'),
    getStationTerms: () => (stationTerms ??= readStationTerms()),
  };
}
