import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SqlConnection } from '../storage/sqlConnection';

// Every path below is absolute, with no `file://` scheme and no percent escapes.

export interface DatabasePort {
  /** Opens the named database, creating an empty one if it does not exist. */
  openDatabase(name: string): Promise<SqlConnection>;
  listDatabases(): Promise<string[]>;
  /** `sourceName` must be closed and `targetName` must not exist. */
  renameDatabase(sourceName: string, targetName: string): Promise<void>;
  /** The database must be closed. Resolves if it does not exist. */
  removeDatabase(name: string): Promise<void>;
}

export interface FileSystemPort {
  /** Survives restarts and updates, although its path may change. */
  readonly documentDirectory: string;
  /** May be purged by the system. The only directory that can be shared from. */
  readonly cacheDirectory: string;
  /** Returns the size in bytes, or null if there is no such file. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns entry names, or an empty list if there is no such directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates parent directories too. No other method creates a directory. */
  makeDirectory(path: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Decodes UTF-8. For files that the app wrote itself. */
  readText(path: string): Promise<string>;
  /** Encodes as UTF-8. A failure can leave a partial file. */
  writeText(path: string, text: string): Promise<void>;
  /** `targetPath` must not exist. A failure can leave a partial file. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a whole directory. Resolves if it does not exist. */
  removePath(path: string): Promise<void>;
  /** Returns the SHA-256 digest in lowercase hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** Returns a URI that an `Image` can display. */
  getImageUri(path: string): Promise<string>;
}

export type PhotoPickResult =
  { outcome: 'picked'; path: string } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface PhotoPickerPort {
  /** The picked file is temporary, resized, and re-encoded without location data. */
  pickPhoto(): Promise<PhotoPickResult>;
  removeTemporaryFiles(): Promise<void>;
  openAccessSettings(): Promise<void>;
}

export type FilePickResult =
  { outcome: 'picked'; name: string } | { outcome: 'cancelled' } | { outcome: 'tooLarge' };

export interface FilePickerPort {
  /** Copies the chosen file to `targetPath`, whose directory must exist. */
  pickFile(options: { targetPath: string; maxBytes: number }): Promise<FilePickResult>;
  /** Asks where to save a copy of the file, suggesting its current name. */
  saveFile(options: { path: string; mimeType: string }): Promise<'saved' | 'cancelled'>;
  /** Removes the copies that an interrupted `pickFile` left. */
  removeTemporaryFiles(): Promise<void>;
}

/** Dimensions in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfPort {
  /** Applies `page` itself, so `html` must have no `@page` rule. */
  renderPdf(options: { html: string; page: PageLayout; targetPath: string }): Promise<void>;
  /** Removes the files that an interrupted `renderPdf` left. */
  removeTemporaryFiles(): Promise<void>;
}

export interface SharePort {
  /** Resolves alike on share and cancel: Android cannot tell them apart. */
  shareFiles(options: { paths: string[]; mimeType: string }): Promise<void>;
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ZipEntry {
  name: string;
  /** Uncompressed size in bytes. */
  size: number;
}

export interface ZipPort {
  /** Stores each source file at the archive's root, under its own name. */
  createZip(options: {
    sourcePaths: string[];
    targetPath: string;
    onProgress: ProgressListener;
  }): Promise<void>;
  listEntries(path: string): Promise<ZipEntry[]>;
  /** Does not verify checksums. A failure can leave partial output. */
  extractZip(options: {
    path: string;
    targetDirectory: string;
    onProgress: ProgressListener;
  }): Promise<void>;
}

export interface DisplayPort {
  hideSplash(): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
}

export interface GradientProps {
  /** Evenly spaced stops, from left to right. */
  colors: string[];
  style: StyleProp<ViewStyle>;
}

/** Everything that the app needs from the device. Each entry point passes one to App. */
export interface Platform {
  databases: DatabasePort;
  files: FileSystemPort;
  photoPicker: PhotoPickerPort;
  filePicker: FilePickerPort;
  pdf: PdfPort;
  share: SharePort;
  zip: ZipPort;
  display: DisplayPort;
  Gradient: ComponentType<GradientProps>;
}
