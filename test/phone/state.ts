// The simulated phone behind the fakes in this folder. Each fake follows its library's Kotlin and Swift
// source, traps included. They show that the app handles that behaviour, not that it ran on a phone.

type Permission = 'undetermined' | 'granted' | 'denied';

export const DOCUMENTS = 'file:///app/documents/';
export const CACHE = 'file:///app/cache/';
export const PICKED_FOLDER = 'file:///shared/Reports/';

const bytesOnDisk = () => [...phone.disk.values()].reduce((sum, { length }) => sum + length, 0);

const fresh = () => ({
  disk: new Map<string, Uint8Array>(),
  folders: new Set([DOCUMENTS, CACHE, PICKED_FOLDER]),
  capacity: Infinity,
  /** Once it is set, it follows what is written and deleted. */
  get freeBytes() {
    return this.capacity === Infinity ? 8e9 : Math.max(0, this.capacity - bytesOnDisk());
  },
  set freeBytes(bytes: number) {
    this.capacity = bytes >= 8e9 ? Infinity : bytes + bytesOnDisk();
  },
  refusedWrites: 0,
  databaseOpenings: 0,
  sharedConnections: 0,
  bytesReadFromOriginals: 0,
  settings: new Map<string, string>(),

  /** The storage steps taken so far, and the one to go wrong. */
  steps: [] as string[],
  fault: null as { at: number; kind: 'kill' | 'fail' } | null,
  isKilled: false,

  permissions: { camera: 'undetermined', location: 'undetermined', gallery: 'undetermined' } as Record<
    string,
    Permission
  >,
  answers: { camera: 'granted', location: 'granted', gallery: 'granted' } as Record<string, Permission>,
  prompts: [] as string[],

  scene: { name: 'scene', width: 4096, height: 3072, orientation: 6 },
  cameraMishap: null as null | 'hang' | 'noFile' | 'cutOff' | 'empty' | 'mountError',
  fullSizeDecodes: 0,
  heldImages: 0,
  /** Each decode waits for this. */
  decodeGate: Promise.resolve(),
  encodesToSpoil: 0,

  /** Null while the receiver has no fix. */
  position: { latitude: 18.5204, longitude: 73.8567, accuracy: 8 } as null | Record<string, number | boolean>,
  isLocationOn: true,
  isApproximate: false,
  isWatchSilent: false,
  providerClockSkewMs: 0,
  watches: 0,
  isOnline: true,
  geocoder: 'answer' as 'answer' | 'nothing' | 'hang' | 'fail',
  geocoderDelayMs: 0,
  geocoderCalls: [] as number[][],
  /** Android's geocoder blocks the thread that runs Expo's async functions. */
  moduleThread: Promise.resolve(),
  networkRequests: [] as string[],

  printed: [] as { html: string; width: number; height: number; textZoom?: number }[],
  printMishap: null as null | 'hang' | 'noFile' | 'cutOff',
  gallery: [] as Uint8Array[],
  picksFolder: true,
  /** The folder picker stays open until this. */
  pickerGate: Promise.resolve(),
  folderPicks: 0,
  shared: [] as { uri: string; options: object }[],
  /** Hermes's Date does not follow this. */
  timeZone: 'Asia/Kolkata',
  isSharing: false,
  ticks: 0,
  settingsOpened: 0,
});

export const phone = fresh();
export const resetPhone = () => void Object.assign(phone, fresh());

export function requireAlive() {
  if (phone.isKilled) throw new Error('the app was killed');
}

/** Called before each change to storage. `halfDone` is what an interruption leaves behind. */
export function storageStep(name: string, halfDone = () => {}) {
  requireAlive();
  if (phone.steps.push(name) - 1 !== phone.fault?.at) return;
  phone.isKilled = phone.fault.kind === 'kill';
  halfDone();
  throw new Error(`injected ${phone.fault.kind} at ${name}`);
}

export function permissionResponse(name: string, ask: boolean) {
  if (ask && phone.permissions[name] !== 'granted') {
    phone.prompts.push(name);
    phone.permissions[name] = phone.answers[name];
  }
  const status = phone.permissions[name];
  return { status, granted: status === 'granted', canAskAgain: true, expires: 'never' };
}

let serial = 0;
export function intoCache(library: string, extension: string, bytes: Uint8Array) {
  requireAlive();
  const uri = `${CACHE}${library}/${(serial += 1)}.${extension}`;
  phone.folders.add(`${CACHE}${library}/`);
  phone.disk.set(uri, bytes);
  return uri;
}

export const cachedFiles = () => [...phone.disk.keys()].filter((uri) => uri.startsWith(CACHE));
export const storedPaths = () =>
  [...phone.disk.keys()]
    .filter((uri) => uri.startsWith(`${DOCUMENTS}visits/`))
    .map((uri) => uri.slice(DOCUMENTS.length));
export const storedBytes = (path: string | null) => phone.disk.get(DOCUMENTS + path)!;

/** Whether a write of this size must be refused. Refusals are counted. */
export function lacksRoomFor(bytes: number) {
  const lacks = bytes > phone.freeBytes;
  phone.refusedWrites += Number(lacks);
  return lacks;
}
