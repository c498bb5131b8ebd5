/** Settles as `promise` does, or rejects with `lateError` after `ms`. The work itself goes on. */
export function withinTime(promise, ms, lateError) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(lateError), ms);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
