// A browser's vibration is too coarse to pass for a light tap, so the web gives none.

export function tapFeedback(): void {}
