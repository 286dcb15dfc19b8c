/** Calls `listener` when another browser tab writes `key`. */
export function watchExternalWrites(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
}
