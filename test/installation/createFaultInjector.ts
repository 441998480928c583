/** `error` fails one call. `crash` also fails every later call, as if the process had ended. */
export type FaultMode = 'error' | 'crash';

const PURE_METHODS = ['getDocumentUri', 'getCacheUri'];

interface FaultInjector {
  /** Returns `target` with its asynchronous methods subject to the fault. */
  wrap<Target extends object>(target: Target): Target;
  /** Runs `operation` with a fault at the call `faultIndex`, and resolves to the number of calls that it made. */
  runWithFault(
    operation: () => Promise<unknown>,
    faultIndex: number,
  ): Promise<{ callCount: number; isFulfilled: boolean }>;
}

export function createFaultInjector(mode: FaultMode): FaultInjector {
  let callCount = 0;
  let activeFaultIndex = Infinity;

  async function interceptCall(invokeMethod: () => unknown): Promise<unknown> {
    const callIndex = callCount;
    callCount += 1;

    if (mode === 'crash' ? callIndex >= activeFaultIndex : callIndex === activeFaultIndex) {
      throw new Error(`Injected fault: callIndex=${callIndex}`);
    }
    return invokeMethod();
  }

  return {
    wrap: (target) =>
      new Proxy(target, {
        get(_target, name) {
          const member: unknown = Reflect.get(target, name);
          return typeof member === 'function' && !PURE_METHODS.includes(String(name))
            ? (...args: unknown[]) => interceptCall(() => member(...args))
            : member;
        },
      }),

    async runWithFault(operation, faultIndex) {
      callCount = 0;
      activeFaultIndex = faultIndex;
      const [result] = await Promise.allSettled([operation()]);
      activeFaultIndex = Infinity;

      return { callCount, isFulfilled: result.status === 'fulfilled' };
    },
  };
}
