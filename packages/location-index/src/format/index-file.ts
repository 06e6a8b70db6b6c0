import crc32 from 'crc-32';

import type { IndexMetadata } from '../location-index.types';
import type { Task } from '../run-task';
import type { Column, Columns, GetColumn } from './columns';
import { IndexFormatError } from './index-format-error';

const FORMAT_VERSION = 1;

/** "RWLI" as a little-endian integer. */
const MAGIC_NUMBER = 0x494c_5752;
const FORMAT_VERSION_OFFSET = 4;
const CHECKSUM_OFFSET = 8;
/** The checksum covers every byte from this field on. */
const HEADER_LENGTH_OFFSET = 12;
const HEADER_OFFSET = 16;
const ALIGNMENT_BYTES = 4;
const CHECKSUM_CHUNK_BYTES = 64 * 1024;

const COLUMN_TYPES = { 1: Uint8Array, 2: Uint16Array, 4: Uint32Array };

export interface FileProperties {
  readonly metadata: IndexMetadata;
  /** Present only in a delta file. */
  readonly delta?: {
    readonly baseVersion: string;
    /** Ids of the base's locations that the delta removes or replaces. */
    readonly supersededIds: readonly string[];
  };
}

interface FileHeader extends FileProperties {
  readonly columns: readonly {
    readonly name: string;
    readonly elementBytes: keyof typeof COLUMN_TYPES;
    readonly length: number;
  }[];
}

export interface IndexFile extends FileProperties {
  readonly getColumn: GetColumn;
}

function alignOffset(offset: number): number {
  return Math.ceil(offset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

export function writeIndexFile(
  properties: FileProperties,
  columns: Columns
): Uint8Array<ArrayBuffer> {
  const header = new TextEncoder().encode(
    JSON.stringify({
      ...properties,
      columns: Object.entries(columns).map(([name, column]) => ({
        name,
        elementBytes: column.BYTES_PER_ELEMENT,
        length: column.length,
      })),
    })
  );
  const sections = [header, ...Object.values(columns)];
  const bytes = new Uint8Array(
    sections.reduce(
      (total, { byteLength }) => total + alignOffset(byteLength),
      HEADER_OFFSET
    )
  );
  let offset = HEADER_OFFSET;
  for (const { buffer, byteOffset, byteLength } of sections) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += alignOffset(byteLength);
  }

  const preamble = new DataView(bytes.buffer);
  preamble.setUint32(0, MAGIC_NUMBER, true);
  preamble.setUint32(FORMAT_VERSION_OFFSET, FORMAT_VERSION, true);
  preamble.setUint32(HEADER_LENGTH_OFFSET, header.length, true);
  const checksum = crc32.buf(bytes.subarray(HEADER_LENGTH_OFFSET));
  preamble.setInt32(CHECKSUM_OFFSET, checksum, true);
  return bytes;
}

function readPreamble(bytes: Uint8Array): DataView {
  const preamble = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (
    bytes.length < HEADER_OFFSET ||
    preamble.getUint32(0, true) !== MAGIC_NUMBER
  ) {
    throw new IndexFormatError('The file is not a location index');
  }
  const formatVersion = preamble.getUint32(FORMAT_VERSION_OFFSET, true);
  if (formatVersion !== FORMAT_VERSION) {
    throw new IndexFormatError(
      `The index format version must be ${FORMAT_VERSION}, received ${formatVersion}`
    );
  }
  return preamble;
}

/** Throws an `IndexFormatError` if the checksum does not match. */
export function* verifyChecksum(bytes: Uint8Array): Task<void> {
  const expectedChecksum = readPreamble(bytes).getInt32(CHECKSUM_OFFSET, true);
  let checksum = 0;
  let offset = HEADER_LENGTH_OFFSET;
  for (; offset < bytes.length; offset += CHECKSUM_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHECKSUM_CHUNK_BYTES);
    checksum = crc32.buf(chunk, checksum);
    yield;
  }
  if (checksum !== expectedChecksum) {
    throw new IndexFormatError(
      'The index checksum does not match: the file is truncated or altered'
    );
  }
}

/** Returns views of `fileBytes`. Checks its structure, not its checksum. */
export function readIndexFile(fileBytes: Uint8Array): IndexFile {
  const isAligned = fileBytes.byteOffset % ALIGNMENT_BYTES === 0;
  const bytes = isAligned ? fileBytes : new Uint8Array(fileBytes);
  const headerEnd =
    HEADER_OFFSET + readPreamble(bytes).getUint32(HEADER_LENGTH_OFFSET, true);
  const header: FileHeader = JSON.parse(
    new TextDecoder().decode(bytes.subarray(HEADER_OFFSET, headerEnd))
  );

  const columns = new Map<string, Column>();
  let offset = alignOffset(headerEnd);
  for (const { name, elementBytes, length } of header.columns) {
    const end = offset + alignOffset(elementBytes * length);
    if (end > bytes.length) {
      throw new IndexFormatError(
        `The index is truncated: column ${name} ends at byte ${end} of ${bytes.length}`
      );
    }
    const ColumnType: new (
      buffer: ArrayBufferLike,
      byteOffset: number,
      length: number
    ) => Column = COLUMN_TYPES[elementBytes];
    columns.set(
      name,
      new ColumnType(bytes.buffer, bytes.byteOffset + offset, length)
    );
    offset = end;
  }

  return {
    metadata: header.metadata,
    delta: header.delta,
    getColumn: (name) => {
      const column = columns.get(name);
      if (column) return column;
      throw new IndexFormatError(`The index has no column ${name}`);
    },
  };
}
