export function sidesToKeep(sheet, fit, plainSides, o) { return fit.traces }
export function isWorthFlattening() { return true }
