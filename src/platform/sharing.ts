import type { View } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/**
 * Where there is no share sheet, text is copied and a file is downloaded, and
 * the caller tells the user which happened.
 */
export type ShareOutcome = 'shared' | 'copied' | 'downloaded' | 'cancelled';

/** The ways in which an answer leaves the app. Each rejects when it fails. */
export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<ShareOutcome>;
  /** The view needs `collapsable={false}` and a background of its own. */
  shareImage(view: View, name: string): Promise<ShareOutcome>;
  saveFile(file: TextFile): Promise<ShareOutcome>;
}

const LONGEST_NAME = 60;

/** A name that every file system accepts, made from any title. */
export function fileName(title: string, extension: string): string {
  const words = title.replace(/[\p{C}\s\\/:*?"<>|#%.]+/gu, ' ');
  const stem = [...words.trim()].slice(0, LONGEST_NAME).join('').trim();
  return `${stem || 'Binnacle'}.${extension}`;
}
