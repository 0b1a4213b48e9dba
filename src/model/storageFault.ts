/** The database cannot be used, and has been left as it was found. */
export class StorageFault extends Error {
  constructor(
    readonly kind: 'damaged' | 'newer' | 'unopenable',
    detail: string,
  ) {
    super(detail);
  }
}

/** Damaged databases are kept for rescue on a computer, never deleted or overwritten. */
export type DamagedDatabases = {
  /** Moves the app's database away, and gives the name it is kept under. */
  setAside(): Promise<string>;
  list(): string[];
  share(name: string): Promise<void>;
};
