// A phone's database needs so little room for a deletion that a stamped copy frees enough.

export async function holdReserve(): Promise<void> {}
export async function releaseReserve(): Promise<void> {}
