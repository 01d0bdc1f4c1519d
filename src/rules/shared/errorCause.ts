import truncate from 'lodash/truncate';

// Libraries quote what they were given, and a name can look like any word. So only words of this list are kept.

const SAFE_WORDS = new Set(
  `a abort aborted access activity address after allocate allowed already an and answer app argument at available
  bad band be because been before bitmap blank busy by call called came camera can cancelled cannot capture caused
  check closed code column connection constraint convert copy corrupt could create current cut cut-off damaged
  database decode decoded defined delete deleted denied destroyed device did directory disabled disk does draw
  drawing drawn during empty encode end enough entry error exceed exceeded exception exist exists failed failure
  fetch file files finalized folder for foreign format found frames from full function gave has have i/o image in
  index input insufficient invalid is it its jpeg json keeps key left length limit load location locked lookup
  made malformed maximum memory missing module move must native network no not null object of off on open
  operation or out parse path pdf permission phone photo picker picture place position print printing property
  provider quota range read read-only readonly ready rejected request resized restarted running save service
  services size source space sqlite stack stamp stamped stamping state stopped storage such supported syntax system
  table the this time timed timeout to token too type unable unavailable undefined unexpected unique unknown
  unsupported uri url value video view visit was while with without worker write
  eacces ebusy eexist eio emfile enoent enomem enospc eperm erofs kclerrordomain nscocoaerrordomain
  nsposixerrordomain java.io.filenotfoundexception java.io.ioexception java.lang.illegalargumentexception
  java.lang.illegalstateexception java.lang.nullpointerexception java.lang.outofmemoryerror
  java.lang.securityexception photos.id photos.lineageid photos.slot photos.visitid visits.id`.split(/\s+/),
);

const MAX_LENGTH = 240;
// The number in SQLite's `Error code 14:` and Apple's `(kCLErrorDomain error 8.)`.
const ERROR_NUMBER = /(?:\bError code \d{1,4}:|ErrorDomain error \d{1,4}\.\))$/;

/** An error's message with `…` for all that is not known to be safe. */
export function withoutPrivateText(message: string): string {
  const words = message.slice(0, 4 * MAX_LENGTH).match(/\S+/g) ?? [];
  const isSafe = (word: string, index: number): boolean =>
    SAFE_WORDS.has(word.replace(/^\(|[).,:;]+$/g, '').toLowerCase()) ||
    ERROR_NUMBER.test(words.slice(Math.max(0, index - 2), index + 1).join(' '));
  const kept = words
    .map((word, index) => (isSafe(word, index) ? word : '…'))
    .join(' ')
    .replace(/…(?: …)+/g, '…');
  return truncate(kept, { length: MAX_LENGTH, separator: ' ', omission: '' });
}

/** An error's name and code are a library's constants, if they look like one. */
export function causeOf(error: unknown): string {
  const { name, code, message = error } = Object(error) as Record<string, unknown>;
  const kind = [
    /^[A-Za-z]+(?:Error|Exception)$/.exec(`${name}`) ?? 'Error',
    /^E(?:RR)?_[A-Z_]+$/.exec(`${code}`) ?? [],
  ];
  return `${kind.flat().join(' ')}: ${withoutPrivateText(`${message}`)}`;
}

/** A cause that was stored, perhaps by an earlier release that kept more. */
export function storedCause(text: string): string {
  const [, name, code, message = text] = /^(\S+)(?: (\S+))?: (.*)$/.exec(text) ?? [];
  return causeOf({ name, code, message });
}
