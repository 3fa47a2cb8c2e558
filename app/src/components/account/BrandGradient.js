import { LinearGradient } from 'expo-linear-gradient';
import { colors } from '../../constants/colors';

// Only the two darker blues, so that white text keeps its contrast everywhere on it.
const BLUES = [colors.primaryDark, colors.primary];

export const BrandGradient = (props) => <LinearGradient colors={BLUES} end={{ x: 1, y: 1 }} {...props} />;
