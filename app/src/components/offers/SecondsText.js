import { useSecondsLeft } from '../../hooks/clock';
import { AppText } from '../common/AppText';

/** `describe(whole seconds left until the deadline)`, kept up to date. */
export function SecondsText({ deadline, describe, ...text }) {
  return <AppText {...text}>{describe(useSecondsLeft(deadline))}</AppText>;
}
