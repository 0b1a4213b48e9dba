/** A call to the backup server failed. `status` is missing where no proper answer came. */
export class ServerFailure extends Error {
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

const hasStatus = (status: number) => (error: unknown) =>
  error instanceof ServerFailure && error.status === status;

export const isUnauthorised = hasStatus(401);

/** The server has been put back to an older copy of its database. */
export const isHistoryLost = hasStatus(410);
