import type { Clock } from './clock';

/** Half a frame, so that touches and drawing get the other half however many tabs are flooding. */
const SLICE_MS = 8;

/** Does a small piece of work and says whether more is left. */
type Step = () => boolean;

/** Shares parsing time among all terminals, in turn. */
export class OutputPump {
  private readonly waiting = new Set<Step>();
  private isPaced = true;
  private isScheduled = false;
  private isRunning = false;

  constructor(private readonly clock: Clock) {}

  add(step: Step): void {
    this.waiting.add(step);
    this.resume();
  }

  /** Android stops an app's timers in the background, where output must still be read: there, do not pace. */
  setPaced(isPaced: boolean): void {
    this.isPaced = isPaced;
    this.resume();
  }

  private resume(): void {
    if (this.isRunning || this.waiting.size === 0) return;
    if (!this.isPaced) return this.run(Infinity);
    if (this.isScheduled) return;
    this.isScheduled = true;
    this.clock.schedule(() => {
      this.isScheduled = false;
      this.run(SLICE_MS);
    }, 0);
  }

  private run(budgetMs: number): void {
    const start = this.clock.now();
    this.isRunning = true;
    // Math.abs: the device's clock may be set back in the middle of a slice.
    while (this.waiting.size > 0 && Math.abs(this.clock.now() - start) < budgetMs) {
      const [step] = this.waiting;
      this.waiting.delete(step!);
      if (step!()) this.waiting.add(step!);
    }
    this.isRunning = false;
    this.resume();
  }
}
