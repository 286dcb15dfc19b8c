/** On a phone the app is the only writer of its storage, so there is nothing to watch. */
export const watchExternalWrites: (key: string, listener: () => void) => void = () => {};
