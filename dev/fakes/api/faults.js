import { ApiError } from '@/services/api/apiError';

export function createProblem(status, code = 'failed') {
  return new ApiError('problem', { status, code });
}

const copyJson = (value) =>
  value === undefined || value instanceof Uint8Array ? value : JSON.parse(JSON.stringify(value));

function createFailure(failure) {
  return typeof failure === 'number' ? createProblem(failure) : new ApiError(failure);
}

/** Wraps the fake's methods so that a test can count, fail or delay their calls. */
export function createFaultInjector() {
  const faultsByMethod = new Map();
  const calls = [];
  let isReachable = true;

  function addFault(methodName, fault) {
    faultsByMethod.set(methodName, [...(faultsByMethod.get(methodName) ?? []), fault]);
  }

  async function callMethod(methodName, method, args) {
    if (!isReachable) throw new ApiError('network');
    calls.push({ methodName, args });
    const fault = faultsByMethod.get(methodName)?.shift() ?? {};
    if (fault.requestError) throw fault.requestError;
    const reply = copyJson(await method(...args));
    await fault.replyGate;
    if (fault.replyError) throw fault.replyError;
    return reply;
  }

  return {
    wrapMethods: (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [name, (...args) => callMethod(name, method, args)]),
      ),

    controls: {
      /** Lists the arguments of each call that reached the fake. */
      listCalls: (methodName) => calls.filter((call) => call.methodName === methodName).map(({ args }) => args),

      setReachable(value) {
        isReachable = value;
      },

      /** Fails the next call without applying it. `failure` is an HTTP status or the `kind` of an ApiError. */
      failNext: (methodName, failure) => addFault(methodName, { requestError: createFailure(failure) }),

      /** Applies the next call, and loses its reply. */
      dropNextReply: (methodName) => addFault(methodName, { replyError: new ApiError('timeout') }),

      /** Applies the next call, and holds its reply until the returned function is called. */
      pauseNext(methodName) {
        let resume;
        addFault(methodName, { replyGate: new Promise((resolve) => (resume = resolve)) });
        return resume;
      },
    },
  };
}
