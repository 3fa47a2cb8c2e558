import { refuse } from '../../Refusal.js';
import { isoTime } from '../../stamps.js';
import { findProblem, problems } from './queries.js';

/** A later reply corrects an earlier one. */
export const resolveProblem = ({ clock }, { params, body, write }) =>
  write(async (tx) => {
    const problem = (await findProblem(tx, params)) ?? refuse('NOT_FOUND');
    const resolved = { ...problem, reply: body.reply.trim(), resolvedAt: problem.resolvedAt ?? isoTime(clock.now()) };
    problems.update(tx, problem, resolved);
    return resolved;
  });
