// What a visit should hold. A photo is just its scene's name: "b-7" is a take of lineage "b".

export interface Model {
  /** Every lineage, also those with no live take. */
  order: string[];
  live: string[];
  /** The latest removal first. */
  removed: string[];
  captions: Record<string, string>;
}

export const EMPTY: Model = { order: [], live: [], removed: [], captions: {} };

export const lineageOf = (name: string) => name.split('-')[0];
const without = (names: string[], name?: string) => names.filter((other) => other !== name);
const inOrder = (live: string[], order: string[]) =>
  order.flatMap((lineage) => live.filter((name) => lineageOf(name) === lineage));
const withLineage = (model: Model, name: string) => [...new Set([...model.order, lineageOf(name)])];

/** Null when there is no slot for it. */
export function placed(model: Model, name: string): Model | null {
  if (model.live.includes(name)) return model;
  const current = model.live.find((other) => lineageOf(other) === lineageOf(name));
  if (!current && model.live.length === 6) return null;
  const order = withLineage(model, name);
  const removed = [...(current ? [current] : []), ...without(model.removed, name)];
  return { ...model, order, removed, live: inOrder([...without(model.live, current), name], order) };
}

export function setAside(model: Model, name: string): Model {
  return {
    ...model,
    order: withLineage(model, name),
    live: without(model.live, name),
    removed: [name, ...model.removed],
  };
}

export function moved(model: Model, name: string, places: number): Model {
  const to = model.live.indexOf(name) + places;
  if (!model.live[to]) return model;
  const live = without(model.live, name).toSpliced(to, 0, name);
  const waiting = live.map(lineageOf);
  const isLive = new Set(waiting);
  return {
    ...model,
    live,
    order: model.order.map((lineage) => (isLive.has(lineage) ? waiting.shift()! : lineage)),
  };
}

export const erased = (model: Model, names: string[]): Model => ({
  ...model,
  removed: model.removed.filter((name) => !names.includes(name)),
});

export const captioned = (model: Model, name: string, caption: string): Model => ({
  ...model,
  captions: { ...model.captions, [lineageOf(name)]: caption },
});

/** All that the inspector can see, as comparable text. */
export function viewOf({ live, removed, captions }: Model) {
  const entry = (name: string) => [name, captions[lineageOf(name)] ?? null];
  return JSON.stringify([live.map((name, index) => [index + 1, ...entry(name)]), removed.map(entry)]);
}
