/** A failure whose message is written for the inspector and is shown as it is. */
export class Refusal extends Error {}
