import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { ApiError, isProblem } from '@/services/api/apiError';

export const waitForever = () => new Promise(() => {});

function createExpiredToken(accessToken, secret) {
  const [header, payload] = accessToken.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), exp: 1 };
  const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `${content}.${createHmac('sha256', secret).update(content).digest('base64url')}`;
}

const failWith = (kind, details) => Promise.reject(new ApiError(kind, details));
const ignoreOutcome = (promise) => promise.catch(() => {});

/** Carries the phones' requests to the real server, and records the server's decisions in `history`. */
export function createNetwork({ api, server }, history) {
  const requestsInFlight = new Set();
  const lateRequests = [];
  const violations = [];

  async function sendUpload(methodName, [accessToken, jobId, fields]) {
    try {
      const record = await api[methodName](accessToken, jobId, fields);
      history.recordUploadResult(fields.id, { result: 'accepted' });
      return record;
    } catch (error) {
      if (isProblem(error, 404, 409, 422))
        history.recordUploadResult(fields.id, { result: 'rejected', reason: error.code });
      throw error;
    }
  }

  async function sendRequest(worker, methodName, args) {
    if (methodName.startsWith('upload')) return sendUpload(methodName, args);
    const reply = await api[methodName](...args);
    reply.results?.forEach((result, index) => history.recordEntryResult(args[1].entries[index], result));
    reply.jobs?.forEach((job) => assert.equal(job.assigneeId, worker.id, `Pulled another worker's job ${job.id}`));
    return reply;
  }

  // The sync engine survives any error, so those that mean a defect are collected here.
  function send(worker, methodName, args) {
    const request = sendRequest(worker, methodName, args);
    const completion = request
      .catch((error) => isProblem(error, 401, 404, 409, 412, 422) || violations.push(error))
      .finally(() => requestsInFlight.delete(completion));
    requestsInFlight.add(completion);
    return request;
  }

  /** Sends one request of `link` (see `phone.js`), subject to `fault`. */
  function transmit(link, fault, methodName, args) {
    const sendOnce = (sentArgs = args) => send(link.worker, methodName, sentArgs);
    const behaviours = {
      none: sendOnce,
      dropRequest: () => failWith('network'),
      dropReply: () => ignoreOutcome(sendOnce()).then(() => failWith('timeout')),
      duplicateRequest: () => Promise.all([sendOnce(), sendOnce()]).then(([reply]) => reply),
      deliverRequestLate() {
        lateRequests.push(sendOnce);
        return failWith('timeout');
      },
      holdRequest: () => link.waitForRelease().then(() => sendOnce()),
      holdReply: () => sendOnce().finally(link.waitForRelease),
      expireToken: () =>
        methodName === 'refreshSession'
          ? sendOnce()
          : sendOnce([createExpiredToken(args[0], server.jwtSecret), ...args.slice(1)]),
      revokeSession: () => failWith('problem', { status: 401 }),
      captivePortal: () => failWith('unexpected_reply', { status: 200 }),
      crashBeforeReply: () => ignoreOutcome(sendOnce()).then(link.crash),
    };
    return behaviours[fault]();
  }

  return {
    transmit,

    deliverLateRequest() {
      const sendOnce = lateRequests.shift();
      if (sendOnce) ignoreOutcome(sendOnce());
    },
    countLateRequests: () => lateRequests.length,
    reportViolation: (error) => violations.push(error),

    /** Resolves once every phone has finished or waits on a held request. The phones' storage needs no I/O. */
    async waitUntilIdle() {
      do {
        await Promise.all(requestsInFlight);
        await yieldToEventLoop();
      } while (requestsInFlight.size > 0);
      if (violations.length > 0) throw violations[0];
    },
  };
}
