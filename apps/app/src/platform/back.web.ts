/** A browser's back button follows its history. */
export function SystemBack(_props: { onBack: () => void }): null {
  return null;
}

export function leaveApp(): void {}
