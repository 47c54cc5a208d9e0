import type { RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';

/** A phone app has no browser tab to name or to close; the web twin does the work. */

export function usePageTitle(_title: string, _language: string): void {}

export function useUnloadWarning(_isActive: boolean): void {}

export function useBrowserBackGuard(_isActive: boolean, _mayLeave: () => Promise<boolean>): void {}

export function useKeptInView(_view: RefObject<View | null>, _size: number): void {}

/** For a field whose text is replaced by the first key typed. */
export const SELECTS_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };
