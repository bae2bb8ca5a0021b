interface ScheduledCall {
  dueAt: number;
  timer: ReturnType<typeof setTimeout>;
}

/** Merges the calls that share a key into one, at the earliest of their times. */
export class CoalescingScheduler {
  private readonly callsByKey = new Map<string, ScheduledCall>();
  private isStopped = false;

  schedule(key: string, delayMs: number, callback: () => unknown): void {
    const dueAt = Date.now() + delayMs;
    const scheduledCall = this.callsByKey.get(key);
    if (this.isStopped || (scheduledCall && scheduledCall.dueAt <= dueAt)) return;
    clearTimeout(scheduledCall?.timer);
    const timer = setTimeout(() => {
      this.callsByKey.delete(key);
      callback();
    }, delayMs);
    this.callsByKey.set(key, { dueAt, timer });
  }

  stop(): void {
    this.isStopped = true;
    this.callsByKey.forEach(({ timer }) => clearTimeout(timer));
  }
}
