/** A file on the device. */
export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Takes a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface TransferResponse {
  status: number;
  data: string;
}

/** Files by id. A URI can change between launches, so only the id may be stored. */
export interface FileStore {
  /** Resolves with the file's URI, or null if the store has no such file. */
  findFile(id: string): Promise<string | null>;
  /** Resolves with the new URI. */
  copyFile(source: Omit<LocalFile, "mimeType">, id: string): Promise<string>;
  /** Resolves with the new URI. */
  moveFile(source: Omit<LocalFile, "mimeType">, id: string): Promise<string>;
  deleteFile(id: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  getSizeBytes(): Promise<number>;
}

export interface Files {
  /** Downloads, which the system may delete when it needs space. */
  cache: FileStore;
  /** The attachments of unsent messages. */
  outbox: FileStore;
  getFileSizeBytes(uri: string): Promise<number>;
  /** Reads a text file that ships with the app. `assetModule` is the result of `require`. */
  readAssetText(assetModule: number): Promise<string>;
  /** Resolves with the URI of a temporary JPEG of the first frame. */
  createVideoThumbnail(videoUri: string): Promise<string>;
  /** Deletes a file that is in neither store. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Posts `file` as the multipart field "file". The data is the response body. */
  uploadFile(
    file: LocalFile,
    fields: Record<string, string>,
    request: TransferRequest,
  ): Promise<TransferResponse>;
  /** On success, the data is the URI of a temporary file. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
  openFile(file: LocalFile): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}
