type SerialQueue = <T>(operation: () => Promise<T>) => Promise<T>;

/** Returns a function that runs operations one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
