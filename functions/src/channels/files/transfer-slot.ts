import pLimit from 'p-limit';

/** A 50 MB file is in memory about three times while it moves, and an instance has 1 GiB. */
export const inTransferSlot = pLimit(3);
