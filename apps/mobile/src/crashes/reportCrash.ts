/** Called with whatever stopped a screen from drawing. */
export function reportCrash(_error: unknown): void {}
