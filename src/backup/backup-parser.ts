import {
  JSONParser,
  type ParsedElementInfo,
  type ParsedTokenInfo,
  TokenType,
} from '@streamparser/json';

import { BackupError, createDamagedKeyError } from './backup-error';
import {
  HEADER_KEYS,
  type HeaderKey,
  LIST_KEYS,
  type ListKey,
  MAX_ITEM_BYTES,
  MAX_NESTING_DEPTH,
} from './backup-format';

export interface BackupParserListener {
  onHeaderValue(key: HeaderKey, value: unknown): void;
  /** Called where the value of a known top-level key starts. */
  onKey(key: HeaderKey | ListKey, isList: boolean): void;
  onListItem(listKey: ListKey, value: unknown): void;
}

/**
 * The parser drops a U+FEFF wherever it starts decoding. Without a buffer that is at every
 * non-ASCII run; with one that holds the longest review, it is only at the start of a string.
 */
const STRING_BUFFER_BYTES = 1_048_576;

/** Base64 is 4/3 of the image's size; the remainder allows for punctuation and indentation. */
const MAX_ENCODED_IMAGE_BYTES = MAX_ITEM_BYTES * 1.5;

const KNOWN_KEYS = [...HEADER_KEYS, ...LIST_KEYS];

/** Parses a backup incrementally, holding one list item at a time, within the format's limits. */
export class BackupParser {
  private readonly jsonParser = new JSONParser({
    paths: [...HEADER_KEYS.map((key) => `$.${key}`), ...LIST_KEYS.map((key) => `$.${key}.*`)],
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  });
  private depth = 0;
  private previousToken: ParsedTokenInfo | null = null;
  private topLevelKey: HeaderKey | ListKey | undefined;
  /** Bytes written since the chunk that completed the last value. */
  private pendingByteCount = 0;

  constructor(private readonly listener: BackupParserListener) {
    this.jsonParser.onToken = (token) => this.handleToken(token);
    this.jsonParser.onValue = (element) => this.handleValue(element);
  }

  write(chunk: Uint8Array): void {
    this.pendingByteCount += chunk.length;
    try {
      this.jsonParser.write(chunk);
    } catch (error) {
      if (error instanceof BackupError) throw error;
      // Any other error is invalid JSON or invalid UTF-8.
      if (this.depth < 2 || !this.topLevelKey) throw new BackupError('damaged');
      throw createDamagedKeyError(this.topLevelKey, 'can’t be read');
    }
    const maxByteCount = this.topLevelKey === 'images' ? MAX_ENCODED_IMAGE_BYTES : MAX_ITEM_BYTES;
    if (this.pendingByteCount > maxByteCount) throw new BackupError('itemTooLarge');
  }

  end(): void {
    if (!this.jsonParser.isEnded) throw new BackupError('truncated');
  }

  private handleToken(tokenInfo: ParsedTokenInfo): void {
    const { token } = tokenInfo;
    if (this.depth === 0 && token !== TokenType.LEFT_BRACE) throw new BackupError('notBackup');
    if (this.depth === 1) this.handleTopLevelToken(tokenInfo);
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    if (this.depth > MAX_NESTING_DEPTH) throw new BackupError('nestedTooDeeply');
  }

  /** Follows the top-level keys, because `onValue` reports neither an empty list nor its start. */
  private handleTopLevelToken(tokenInfo: ParsedTokenInfo): void {
    if (tokenInfo.token === TokenType.COLON) {
      this.topLevelKey = KNOWN_KEYS.find((key) => key === this.previousToken?.value);
    } else if (this.previousToken?.token === TokenType.COLON && this.topLevelKey) {
      this.listener.onKey(this.topLevelKey, tokenInfo.token === TokenType.LEFT_BRACKET);
    }
    this.previousToken = tokenInfo;
  }

  private handleValue({ key, value }: ParsedElementInfo): void {
    this.pendingByteCount = 0;
    const headerKey = HEADER_KEYS.find((candidate) => candidate === this.topLevelKey);
    const listKey = LIST_KEYS.find((candidate) => candidate === this.topLevelKey);
    if (headerKey) this.listener.onHeaderValue(headerKey, value);
    if (listKey && typeof key === 'number') this.listener.onListItem(listKey, value);
  }
}
