import { buildServer } from '../server/buildServer.js';
import { loadOperator } from '../server/operator/loadOperator.js';
import { readSettings } from '../server/settings.js';
import { clientsOf } from './clients.js';
import { createDeployment } from './deployment.js';
import { freePort } from './freePort.js';
import { movableClock } from './movableClock.js';
import { withSamplePromos } from './samples.js';

const withSteadyPace = (operator) => ({
  ...operator,
  cities: operator.cities.map((city) => ({ ...city, paceByHour: city.paceByHour.map(() => 1) })),
});

/**
 * The real server, in this process, on a loopback port that it keeps across restarts.
 * It makes a deployment of its own from `database` and `env`, unless it is given one to share.
 * `editOperator` changes the loaded operator's data; `prepare(app)` may add hooks before it listens.
 * Every hour has the same pace unless `rushHours` is set, so that no test's prices depend on when it is run.
 */
export async function startTestServer({ database, env, clock = movableClock(), webRoot, prepare, ...options } = {}) {
  const deployment = options.deployment ?? (await createDeployment({ database, env }));
  const PORT = String(await freePort());
  let app;

  async function start({ env: changes, editOperator = options.editOperator ?? withSamplePromos } = {}) {
    const settings = readSettings(deployment.envWith({ PORT, ...env, ...changes }));
    const loaded = structuredClone(await loadOperator(settings.operatorFile));
    const operator = editOperator(options.rushHours ? loaded : withSteadyPace(loaded));
    app = await buildServer({ settings, operator, clock, webRoot });
    await prepare?.(app);
    await app.listen({ host: settings.host, port: settings.port });
  }

  async function stop() {
    const running = app;
    app = undefined;
    await running?.close();
  }

  const close = options.deployment ? stop : deployment.close;
  deployment.onClose(stop);
  await start().catch(async (error) => {
    await close();
    throw error;
  });

  const dispatchKey = deployment.envWith(env).DISPATCH_KEY;
  return {
    ...clientsOf(`http://127.0.0.1:${PORT}`, { gateways: deployment.gateways, dispatchKey, now: clock.now }),
    deployment,
    clock,
    start,
    stop,
    close,
    sweep: () => app.sweep(),
    /** Moves the clock, and does all the work that falls due. */
    async advance(ms) {
      // A gateway call still under way would otherwise seem to have hung for that long.
      await app.sweep();
      clock.advance(ms);
      await app.sweep();
    },
    /** Takes `{env, editOperator}`, which hold until the next restart. */
    async restart(changes) {
      await stop();
      await start(changes);
    },
  };
}
