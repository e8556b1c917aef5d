export function defineLocationTask() {}
