export const ReturnToCallBar = (): null => null;
