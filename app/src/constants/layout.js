import { colors } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, pill: 999 };

export const size = { target: 44, input: 52, button: 56, column: 480 };

export const shadow = {
  soft: { boxShadow: '0 1px 4px rgba(13, 27, 30, 0.06)' },
  raised: { boxShadow: '0 4px 20px rgba(13, 27, 30, 0.14)' },
};

export const selectedStyle = { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint };
