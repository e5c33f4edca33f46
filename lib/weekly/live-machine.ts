import { encode } from '@/lib/sandbox/bytes';
import { type Host, Machine } from '@/lib/sandbox/machine';
import { startScript } from '@/lib/sandbox/run-script';

import { bundledVariants, diskOf, RUN_SCRIPT } from './grading/variant';

/** The scenario's visible machine for a terminal. Its clock runs on from where every trial's starts. */
export function liveMachine(id: string, realHost: Host): Machine {
  const [variant] = bundledVariants(id);
  const offset = variant.startTime - realHost.now();
  const host = { ...realHost, now: () => realHost.now() + offset };
  const machine = new Machine(diskOf(variant, host), host);
  if (variant.boot) startScript(machine.kernel, RUN_SCRIPT, { env: { SCRIPT: encode(variant.boot) } });
  return machine;
}
