/** Thrown out of a save that the user has decided against. The form stays as it is, and shows no error. */
export class Abandoned extends Error {}
