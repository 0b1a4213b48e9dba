import type {RecordType} from '@/model/sync/protocol';

/* This folder is plain TypeScript, so that the simulator's in-memory server runs the same rules. */

export type User = {id: string; email: string; passwordHash: string};

export type StoredRecord = {
  type: RecordType;
  id: string;
  /** A job's field, or a reading's or sample's job. */
  parentId: string | null;
  /** The tablet that sent a reading, which need not be sent it back. */
  origin: string | null;
  /** JSON, whose escapes carry the NULs and lone surrogates that PostgreSQL's text cannot. */
  body: string;
};

/** `revision` is the record's place in its user's history, and what a cursor counts. */
export type Revised = StoredRecord & {revision: number};

type Found = Omit<Revised, 'origin'>;

/** One user's records. */
export type Shelf = {
  /** No record is above this when the shelf is opened, and none that is put later will be below it. */
  revision: number;
  find(type: RecordType, ids: string[]): Promise<Found[]>;
  /** Those of the fields that a job uses. */
  fieldsInUse(ids: string[]): Promise<string[]>;
  /** Gives each the next revision, unless it is stored already with the same body. */
  put(records: StoredRecord[]): Promise<void>;
  /** Removes the jobs' readings and samples. */
  emptyJobs(ids: string[]): Promise<void>;
  after(revision: number, limit: number, notFrom?: string): Promise<Found[]>;
  callsOf(tablet: string): Promise<number>;
  setCalls(tablet: string, calls: number): Promise<void>;
};

export type Storage = {
  /** False if the email is taken. */
  addUser(user: User): Promise<boolean>;
  findUser(email: string): Promise<User | undefined>;
  /** With their tokens and records. */
  removeUser(id: string): Promise<void>;
  addToken(hash: string, userId: string): Promise<void>;
  ownerOfToken(hash: string): Promise<string | undefined>;
  removeToken(hash: string): Promise<void>;
  /** A key's first attempt opens its window. Windows that have ended are forgotten. */
  countAttempt(
    key: string,
    now: number,
    windowMs: number,
  ): Promise<{count: number; endsAt: number}>;
  forgetAttempts(key: string): Promise<void>;
  /**
   * Runs one call at a time per user. Revisions therefore commit in order,
   * which is why a cursor skips nothing. Undefined if the user is gone.
   */
  withShelf<Result>(
    userId: string,
    work: (shelf: Shelf) => Promise<Result>,
  ): Promise<Result | undefined>;
};

export type Secrets = {
  newId(): string;
  newToken(): string;
  digest(text: string): string;
  hashPassword(password: string): Promise<string>;
  /** Takes as long without a hash, so that timing does not tell who has an account. */
  checkPassword(password: string, hash: string | undefined): Promise<boolean>;
};

export type ApiParts = {
  storage: Storage;
  secrets: Secrets;
  allowSignUp: boolean;
};

export type Call = {
  ip: string;
  authorization: string | undefined;
  query: unknown;
  body: unknown;
};
