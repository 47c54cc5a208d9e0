/** A phone app has no browser tab to name or to close; the web twin does the work. */

export function usePageTitle(_title: string, _language: string): void {}

export function useUnloadWarning(_isActive: boolean): void {}

export function useBrowserBackGuard(_isActive: boolean, _mayLeave: () => Promise<boolean>): void {}
