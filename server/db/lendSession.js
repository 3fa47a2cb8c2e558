/**
 * Lends one action the queries of a transaction. After `end()` they throw, so that an action which has failed or
 * strayed cannot write into a transaction that is no longer its own.
 */
export function lendSession({ run, queue }) {
  let isOpen = true;
  const whileOpen = (send) => (build, parameters) => {
    if (!isOpen) throw new Error('A query was made after its write had ended');
    return send(build, parameters);
  };
  return { run: whileOpen(run), queue: whileOpen(queue), end: () => (isOpen = false) };
}
