import { STATUS_CODES } from 'node:http';
import { type Refusal, Refused, toProblem } from '@pos/core';
import type { FastifyError, FastifyReply } from 'fastify';
import { isDatabaseLost, isDiskFull } from '../db/faults';
import type { Services } from '../services';

export function sendProblem(reply: FastifyReply, refusal: Refusal): FastifyReply {
  const problem = toProblem(refusal);
  return reply
    .status(problem.status)
    .type('application/problem+json')
    .send({ title: STATUS_CODES[problem.status], ...problem });
}

export function refusalOf(error: FastifyError, services: Services, during: string): Refusal {
  if (error instanceof Refused) return error.problem;
  if (error.statusCode === 413) return { code: 'too_large' };
  if (error.statusCode && error.statusCode < 500) return { code: 'malformed_request', reason: error.message };
  services.logError(error, during);
  if (isDiskFull(error)) return { code: 'storage_full' };
  return { code: isDatabaseLost(error) ? 'database_unavailable' : 'internal_error' };
}
