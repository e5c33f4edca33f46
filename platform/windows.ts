// A phone runs the app in one process, so nothing can take over from it.

/** Makes this the window that owns the stored records. `onLost` is called when a later one does the same. */
export function takeOver(_onLost: () => void) {}

/** Starts again from what the other window has stored. */
export function takeBack() {}
