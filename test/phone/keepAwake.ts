export const wakeLocks = new Set<string>();

export const activateKeepAwakeAsync = async (tag: string) => void wakeLocks.add(tag);
export const deactivateKeepAwake = async (tag: string) => void wakeLocks.delete(tag);
