import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type OpenedFolder = {
  /** Absolute, with symbolic links resolved. */
  path: string;
  /** Set if the given bookmark was stale. */
  renewedBookmark?: string;
};

export interface Spec extends TurboModule {
  /** Starts security-scoped access to the folder of a base64 `bookmark`, and ends any earlier access. */
  openBookmark(bookmark: string): Promise<OpenedFolder>;
  closeBookmark(): Promise<void>;
  /**
   * Resolves the symbolic links in `path`. Yields no value if nothing exists at
   * `path`, and rejects with the code `unresolved_link` for a link it cannot follow.
   */
  resolvePath(path: string): Promise<string | null>;
}

/** Null on Android, whose Storage Access Framework needs no bookmarks. */
export default TurboModuleRegistry.get<Spec>('NativeFolderAccess');
