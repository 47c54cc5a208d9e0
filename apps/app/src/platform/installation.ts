/** A phone's app is updated by its store. */
export function useAppUpdate(): (() => void) | null {
  return null;
}

export function keepAppOnDevice(): void {}
