import { Touchable } from '../common/Touchable';

/** A Touchable for a control that stays put and may be tapped twice, where the answer must be seen at once. */
export const QuickTouchable = (props) => <Touchable repeats {...props} />;
