// `kind` is cannotOpen, newerVersion, readFailed or writeFailed.
export class StorageError extends Error {
    constructor(kind, cause) {
        super(cause ? `${kind}: ${cause.message}` : kind, { cause });
        this.name = 'StorageError';
        this.kind = kind;
    }
}
