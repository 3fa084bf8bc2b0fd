/**
 * Runs a worklet from the source text and closure that the Babel plugin extracted, as the camera
 * thread does. A worklet that calls an ordinary function fails here as it would on a device.
 */
type AnyFunction = (...parameters: unknown[]) => unknown;

interface Worklet {
  __initData: { code: string };
  __closure: object;
}

class RemoteFunction {
  constructor(readonly target: AnyFunction) {}
}

class Synchronizable {
  constructor(private value: unknown) {}
  getBlocking = () => this.value;
  setBlocking = (value: unknown) => void (this.value = value);
}

export function createSynchronizable(value: unknown) {
  return new Synchronizable(value);
}

export function scheduleOnRN(callback: AnyFunction | RemoteFunction, ...parameters: unknown[]) {
  const target = callback instanceof RemoteFunction ? callback.target : callback;
  void Promise.resolve().then(() => target(...parameters));
}

export function copyToWorkletRuntime(value: unknown): unknown {
  if (typeof value === 'function' && value !== scheduleOnRN) {
    if (!('__initData' in value)) {
      return new RemoteFunction(value as AnyFunction);
    }
    const { __initData, __closure } = value as unknown as Worklet;
    const worklet = new Function(`return ${__initData.code}`)();
    return worklet.bind({ __closure: copyToWorkletRuntime(__closure) });
  }
  if (value && Object.getPrototypeOf(value) === Object.prototype) {
    const entries = Object.entries(value).map(([key, item]) => [key, copyToWorkletRuntime(item)]);
    return Object.fromEntries(entries);
  }
  return value;
}
